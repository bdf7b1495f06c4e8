export interface FileSharing {
  /**
   * Opens the system share sheet with a CSV file named `fileName`. Resolves when the sheet closes,
   * also if the user cancels. On Android, it rejects while an earlier sheet is open.
   */
  shareCsv(fileName: string, csvText: string): Promise<void>;
}
