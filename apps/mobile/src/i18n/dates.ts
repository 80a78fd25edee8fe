import "dayjs/locale/tr";

import dayjs from "dayjs";

/** The local date, `YYYY-MM-DD`. */
export function getToday(): string {
  return dayjs().format("YYYY-MM-DD");
}

/** Formats an ISO date or date-time: `11 Kasım 2026`. */
export function formatDate(isoDate: string, language: string): string {
  return dayjs(isoDate).locale(language).format("D MMMM YYYY");
}

export function formatDateTime(isoDateTime: string, language: string): string {
  return dayjs(isoDateTime).locale(language).format("D MMM YYYY, HH:mm");
}
