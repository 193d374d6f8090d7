/** A file for `phone.pickFiles`. */
export function csvFile(text: string, name = 'dives.csv') {
  return {name, mimeType: 'text/csv', buffer: Buffer.from(text)};
}
