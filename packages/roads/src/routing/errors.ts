export class UnknownPlaceError extends Error {
  readonly placeId: string;

  constructor(placeId: string) {
    super(`Unknown place id "${placeId}"`);
    this.name = "UnknownPlaceError";
    this.placeId = placeId;
  }
}
