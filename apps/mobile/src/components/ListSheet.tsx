import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { MAX_CONTENT_WIDTH, RADII, SPACING } from "@yolluk/tokens";
import { useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { defineStyles } from "@/theme/defineStyles";

import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { ThemedText } from "./ThemedText";

const ANIMATION_CONFIG = { duration: 200 };

interface ListSheetProps<T> {
  testID: string;
  title: string;
  items: readonly T[];
  renderItem: (item: T, closeSheet: () => void) => ReactElement;
  /** Rendered above the items. */
  children?: ReactNode;
  /** Called after the closing animation; the parent then unmounts the sheet. */
  onClose: () => void;
}

// The library's backdrop, handle and background carry English accessibility labels.

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t("common.close")}
      accessibilityHint={t("common.close")}
      style={[style, useStyles().backdrop]}
    />
  );
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function Background({ style }: Pick<BottomSheetBackdropProps, "style">): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

/** A bottom sheet with a virtualised list. It is open while mounted. */
export function ListSheet<T extends { id: string }>(props: ListSheetProps<T>): ReactNode {
  const { testID, title, items, renderItem, children, onClose } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);

  function closeSheet(): void {
    sheet.current?.close();
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <ThemedText role="heading" variant="headline" style={styles.fill}>
          {title}
        </ThemedText>
        <IconButton
          testID={`${testID}-close`}
          label={t("common.close")}
          icon="close"
          onPress={closeSheet}
        />
      </View>
      {children}
    </View>
  );

  return (
    <Overlay label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <BottomSheet
          ref={sheet}
          enablePanDownToClose
          animationConfigs={ANIMATION_CONFIG}
          maxDynamicContentSize={height * 0.75}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
          onClose={onClose}
        >
          <BottomSheetFlatList
            testID={testID}
            data={items}
            renderItem={({ item }) => renderItem(item, closeSheet)}
            windowSize={5}
            ListHeaderComponent={header}
            contentContainerStyle={{
              paddingHorizontal: SPACING.sm,
              paddingBottom: insets.bottom + SPACING.lg,
            }}
          />
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const useStyles = defineStyles((palette) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: palette.scrim },
  background: {
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
    backgroundColor: palette.card,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: palette.outline,
  },
  header: { paddingLeft: SPACING.md },
  titleRow: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.xs },
}));
