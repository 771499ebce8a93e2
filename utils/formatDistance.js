/** Formats a distance as `350 m` or `1,2 km`, with the decimal separator of `language`. */
export function formatDistance(distanceKm, language) {
  const meters = Math.max(50, Math.round(distanceKm * 20) * 50);
  if (meters < 1000) return `${meters}\u00a0m`;
  const kilometers = String(Math.round(distanceKm * 10) / 10);
  return `${language === 'en' ? kilometers : kilometers.replace('.', ',')}\u00a0km`;
}
