import { findPlace, listProvinces, searchPlaces, type Place } from "@yolluk/roads/places";
import { SPACING } from "@yolluk/tokens";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Screen, ScreenHeader, SectionTitle, StatusMessage } from "@/components";
import { addRecentPlace, getRecentPlaceIds, type TripEnd } from "@/data/tripDraft";
import { useScreenAction } from "@/navigation/useScreenAction";
import { useStringParam } from "@/navigation/useStringParam";

import { PlaceRow } from "./PlaceRow";
import { SearchBar } from "./SearchBar";

/** A place, or the string key of a section title. */
type PickerItem = Place | "picker.recent" | "picker.provinces";

export type PlaceIds = Record<TripEnd, string | null>;

function listDefaultItems(): PickerItem[] {
  const recentPlaces = getRecentPlaceIds().flatMap((id) => findPlace(id) ?? []);
  const recentItems: PickerItem[] =
    recentPlaces.length > 0 ? ["picker.recent", ...recentPlaces] : [];
  const otherProvinces = listProvinces().filter((place) => !recentPlaces.includes(place));
  return [...recentItems, "picker.provinces", ...otherProvinces];
}

function getItemKey(item: PickerItem): string {
  return typeof item === "string" ? item : item.id;
}

interface PlacePickerProps {
  placeIds: PlaceIds;
  /** Receives both ids, with the end that the `end` route parameter names replaced. */
  onChange: (placeIds: PlaceIds) => void;
}

export function PlacePicker({ placeIds, onChange }: PlacePickerProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useScreenAction();
  const end: TripEnd = useStringParam("end") === "to" ? "to" : "from";
  const otherEnd: TripEnd = end === "to" ? "from" : "to";
  const list = useRef<FlatList<PickerItem>>(null);
  const [defaultItems] = useState(listDefaultItems);
  const [query, setQuery] = useState("");
  const items = query.trim() === "" ? defaultItems : searchPlaces(query);

  function changeQuery(text: string): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(text);
  }

  function selectPlace(place: Place): void {
    runAction(() => {
      addRecentPlace(place.id);
      onChange({ ...placeIds, [end]: place.id });
    });
  }

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    if (typeof item === "string") {
      return (
        <View style={{ paddingTop: SPACING.md }}>
          <SectionTitle title={t(item)} />
        </View>
      );
    }
    const disabledReason =
      item.id === placeIds[otherEnd] ? t(`picker.usedAs.${otherEnd}`) : undefined;
    return <PlaceRow place={item} disabledReason={disabledReason} onSelect={selectPlace} />;
  }

  return (
    <Screen testID="picker-screen">
      <ScreenHeader testID="picker" title={t(`trip.${end}`)} />
      <SearchBar query={query} onChange={changeQuery} />
      {items.length === 0 ? (
        <StatusMessage
          testID="picker-empty"
          icon="search"
          title={t("picker.emptyTitle")}
          message={t("picker.emptyMessage")}
        />
      ) : (
        <FlatList
          ref={list}
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={14}
          windowSize={3}
          contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl }}
        />
      )}
    </Screen>
  );
}
