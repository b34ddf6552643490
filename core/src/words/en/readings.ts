/** Refusals about readings. */
export const readings = {
  'forbidden.logReading': 'Only the people on an idea can log its readings',
  'forbidden.withdrawReading':
    'Only the person who took a reading can withdraw it',
  'forbidden.readingConfirmed':
    'Peers have confirmed the result that rests on this reading, so it stays',
  'not_found.reading': 'This reading does not exist',
  'id_taken.reading': 'Another reading already has this id',
  readings_on_draft: 'Submit the idea first. Readings start at Relate.',
  too_many_readings: ({ limit }: { limit: number }) =>
    `An idea holds at most ${limit} readings`,
  too_many_units: ({ limit }: { limit: number }) =>
    `An idea's readings can be in at most ${limit} units. Use one that it has already.`,
  clip_outside_video:
    'A cycle must end after it starts, and lie within its video',
  cycle_marked: 'This cycle of the video is a reading already',
};
