/** Its capture group makes `split` return the string literals at the odd indexes. */
const STRING_LITERAL_PATTERN = /("[^"\\]*(?:\\[^][^"\\]*)*")/;
/** Whatsminer API 2.0.4 writes an object in square brackets: `["110":"<time>"]`. */
const ERROR_CODE_LIST_PATTERN = /("error_code":\s*)\[(\s*"\d+"\s*:[^\]]*)\]/;

function repairStructure(text: string): string {
  return text
    .replace(/\}(?=\s*\{)/g, '},') // `stats` on Antminer S9, L3+ and Z series
    .replace(/\[\s*,/g, '[') // bmminer
    .replace(/,(?=\s*[}\]])/g, '') // Whatsminer
    .replace(/-?\b(?:inf|nan)\b/gi, 'null'); // Avalon
}

/** Repairs the syntax errors of known firmware. String literals lose only control characters. */
export function repairJson(text: string): string {
  const parts = text.replace(ERROR_CODE_LIST_PATTERN, '$1{$2}').split(STRING_LITERAL_PATTERN);
  return parts
    .map((part, index) => {
      if (index % 2 === 1) return part.replace(/[^ -\uffff]/g, ' ');
      // One Antminer build omits the comma between two members: `"fan4":"0""temp0":…`.
      const isBetweenLiterals = part === '' && index > 0 && index < parts.length - 1;
      return isBetweenLiterals ? ',' : repairStructure(part);
    })
    .join('');
}
