const NUMBER = String.raw`([+-]?[0-9]+(?:\.[0-9]+)?(?:e[+-][0-9]{1,3})?)`;

/**
 * Marks the results that are, to the letter, their measurement's sentence. The numbers are read back
 * out of the text, since PostgreSQL and JavaScript write them differently.
 */
const markGenerated = (table: string): string => String.raw`
alter table ${table} add "resultIsGenerated" boolean not null default false;
update ${table} set "resultIsGenerated" = true
where measurement is not null and exists (
  select
  from jsonb_to_record(measurement) as measured(what text, before numeric, after numeric, unit text),
    regexp_match(substr("verifyResult", length(what) + 1),
      '^ (?:stayed at|(?:rose|fell) from ${NUMBER} to) ${NUMBER}') as numbers,
    regexp_match("verifyResult", ' \(${NUMBER}%\)\.$') as percent
  where coalesce(numbers[1], numbers[2])::numeric = before and numbers[2]::numeric = after
    and "verifyResult" = what
      || case when before = after then ' stayed at '
        else (case when after > before then ' rose' else ' fell' end) || ' from ' || numbers[1] || ' to ' end
      || trim(numbers[2] || ' ' || unit)
      || case when before in (0, after) then ''
        when abs(percent[1]::numeric - (after - before) / abs(before) * 100) <= 0.051 + abs(percent[1]::numeric) / 1e9
          then ' (' || percent[1] || '%)' end
      || '.'
);`;

export const generatedResults = `
${markGenerated('ideas')}
${markGenerated('attempts')}
`;
