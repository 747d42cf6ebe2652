/** Returns "6 KB", "48.2 MB" or "1.25 GB", in decimal units as iOS and Android do. */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.max(1, Math.round(byteCount / 1e3));
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = Number((byteCount / 1e6).toFixed(1));
  if (megabytes < 1000) return `${megabytes} MB`;
  return `${Number((byteCount / 1e9).toFixed(2))} GB`;
}
