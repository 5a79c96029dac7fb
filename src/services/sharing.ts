export interface Sharing {
  /** Opens the share sheet. Resolves whether the user shares or dismisses it. */
  shareText(text: string): Promise<void>;
  copyText(text: string): void;
}
