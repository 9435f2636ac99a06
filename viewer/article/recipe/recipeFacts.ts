const TIME_LABELS = { prepTime: 'Prep', cookTime: 'Cook', totalTime: 'Total' };

/**
 * Formats an ISO 8601 duration, or returns an empty string. Seconds are ignored, because sites that
 * give them often mean minutes.
 */
function formatDuration(duration: string): string {
  const match = /^P(?:0Y)?(?:0M)?(?:(\d+)D)?(?:T(?:([\d.]+)H)?(?:(\d+)M)?(?:[\d.]+S)?)?$/.exec(
    duration,
  );
  const [, days = 0, hours = 0, minutes = 0] = match ?? [];
  const totalMinutes = Math.round((Number(days) * 24 + Number(hours)) * 60 + Number(minutes));
  const wholeHours = Math.floor(totalMinutes / 60);
  return [wholeHours > 0 && `${wholeHours} h`, totalMinutes % 60 > 0 && `${totalMinutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}

/** `getProperty` returns the text of a schema.org property, or an empty string. */
export function readRecipeFacts(getProperty: (name: string) => string): string[] {
  const recipeYield = getProperty('recipeYield');
  const times = Object.entries(TIME_LABELS).map(([name, label]) => {
    const duration = formatDuration(getProperty(name));
    return duration && `${label} ${duration}`;
  });
  return [/^\d+$/.test(recipeYield) ? `Serves ${recipeYield}` : recipeYield, ...times].filter(
    Boolean,
  );
}
