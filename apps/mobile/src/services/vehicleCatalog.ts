/** Both methods reject when the catalogue is unreachable or refuses the request. */
export interface VehicleCatalog {
  listMakes(): Promise<string[]>;
  listModels(make: string): Promise<string[]>;
}
