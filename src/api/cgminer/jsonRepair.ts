/** Its capture group makes `split` return the string literals at the odd indexes. */
const STRING_LITERAL_PATTERN = /("[^"\\]*(?:\\.[^"\\]*)*")/;
/** Whatsminer puts raw line breaks into strings. */
const CONTROL_CHARACTER_PATTERN = /[^ -\uffff]/g;
/** Whatsminer API 2.0.4 writes an object in square brackets: `["110":"<time>"]`. */
const ERROR_CODE_LIST_PATTERN = /("error_code":\s*)\[(\s*"\d+"\s*:[^\]]*)\]/;
/** Spares most of the text between two literals, such as `:637,`, the four replacements. */
const POSSIBLE_DEFECT_PATTERN = /[[\]}n]/i;

function repairStructure(text: string): string {
  if (!POSSIBLE_DEFECT_PATTERN.test(text)) return text;
  return text
    .replace(/\}(?=\s*\{)/g, '},') // `stats` on Antminer S9, L3+ and Z series
    .replace(/\[\s*,/g, '[') // bmminer
    .replace(/,(?=\s*[}\]])/g, '') // Whatsminer
    .replace(/-?\b(?:inf|nan)\b/gi, 'null'); // Avalon
}

/** Repairs the syntax errors of known firmware. String literals lose only control characters. */
export function repairJson(text: string): string {
  const parts = text
    .replace(CONTROL_CHARACTER_PATTERN, ' ')
    .replace(ERROR_CODE_LIST_PATTERN, '$1{$2}')
    .split(STRING_LITERAL_PATTERN);
  for (let index = 0; index < parts.length; index += 2) {
    const isBetweenLiterals = index > 0 && index < parts.length - 1;
    // One build omits the comma between two members: `"fan4":"0""temp0":…`.
    parts[index] = repairStructure(parts[index] || (isBetweenLiterals ? ',' : ''));
  }
  return parts.join('');
}
