/** Opens other apps. Every method rejects when no app handles the request. */
export interface Links {
  dialNumber(phoneNumber: string): Promise<void>;
  searchMaps(query: string): Promise<void>;
  openSettings(): Promise<void>;
}
