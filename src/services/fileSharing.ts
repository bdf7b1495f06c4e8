export interface FileSharing {
  /** Opens the system share sheet with a CSV file named `fileName`. */
  shareCsv(fileName: string, csvText: string): Promise<void>;
}
