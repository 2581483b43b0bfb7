// The sample life's memories, all made up. Each row is a year's, oldest first, ending last year.
// A memory is its day, any of the marks below, a space and its words.

export const MARKS = { star: '!', photo: '*', film: '>', voice: '~', leftOut: '-' } as const;

export const SAMPLE_YEARS: string[][] = [
  [
    '02-11 Got lost looking for the library and found a pottery studio instead.',
    '03-20 Jo lent me a pen in the exam. I still have the pen, and apparently now a friend.',
    '05-09* Picnic on the lawn with Jo until the sprinklers came on. Notes: ruined.',
    '05-27 Jo and I ate chips on the library steps in total silence.',
    '06-29! I graduated today! Grandpa Joe wore his good hat and cheered the loudest.',
    '10-14 Still on campus, shelving books for rent. The library smells like October.',
    '12-20 Walked home in the snow with Mum.',
  ],
  [
    '01-19 Moved into the new flat. One room, one window, the whole city in it.',
    '02-04 First day at my new job. Ravi showed me which lift to avoid.',
    '04-13 Took the tram to the end of the line just to see what was there. A bakery.',
    '05-02 Grandpa Joe has lent me half of his allotment. My half is mostly nettles.',
    '05-09 Planted beans at the allotment, in rows that Grandpa Joe called creative.',
    '05-16 The slugs have found the allotment.',
    '05-23 An hour of weeding at the allotment, two hours of flask and biscuits.',
    '05-30 Built a scarecrow for the allotment. The pigeons sit on it.',
    '06-06 First radish from the allotment. Half each.',
    '06-13 Watered the allotment at dusk and stayed for the swifts.',
    '06-20* The beans at the allotment are taller than Grandpa Joe.',
    '06-27 Carried eleven courgettes back from the allotment. Nobody makes eye contact now.',
    '07-06 Ada from upstairs knocked to ask about the smoke. It was my dinner.',
    '07-21 Cooked with Ada, who brought a recipe and a fire blanket.',
    '07-30! First date with Ada. Walked her to the tram, then to the next stop, then the next.',
    '11-15 Rain all week. The tram windows make the whole city look painted.',
  ],
  [
    '01-08 Ravi and I fixed the bug at midnight and high-fived an empty office.',
    '03-22 Adopted a cat! She had chosen our fire escape, so we are calling her Moth.',
    '04-02 Moth inspected everything, and slept in the bread bin.',
    '04-19* Birthday party for Ada in the kitchen. Moth left in disgust.',
    '06-11- A day that I would rather not see again, so it is left out of chapters.',
    '09-05 Ada said: what if we lived by the sea? I laughed, then looked up trains.',
    '09-28 Grandpa Joe is in hospital. I read him the seed catalogue.',
    '10-09 Grandpa Joe died this morning.',
    '10-17! The funeral. Mum gave me his good hat.',
    '12-18 Ravi has left the office for good, and left me the best stapler.',
  ],
  [
    '02-01* We live by the sea now. I keep going outside to check.',
    '03-15 First swim in the sea with Ada, both of us cold, neither admitting it.',
    '06-12! Adopted Biscuit! He is scared of the toaster.',
    '06-28* Picnic under the lighthouse. Biscuit ate the sandwiches and some of the basket.',
    '07-13!> Biscuit has learned to fetch. Giving it back is next week.',
    '08-20 Jo visited and we swam until the lighthouse came on.',
    '11-03 Thunderstorm all night. Four of us in one bed, two of us furry.',
  ],
  [
    '01-01 New Year swim. Never again, until next year.',
    '05-17! Ada and I got married today, on the sand! Biscuit carried the rings and nearly kept them.',
    '05-18* Mum led the dancing straight into the tide. Best night ever.',
    '05-25 Still finding confetti in my shoes.',
    '07-12 Cycled the coast road with Jo. Ice cream at both ends.',
    '09-09 Saw an old cabin for sale by a lake. Only looking. Definitely only looking.',
  ],
  [
    '03-08 Moved into the cabin. The roof leaks in three places and I love all three.',
    '04-26 Biscuit finally went in the lake. Came out half the size and twice as proud.',
    '06-15 Fixed the cabin roof with Mum holding the ladder and giving notes.',
    '08-12* Camped by the jetty for the meteors. Ada counted forty, I counted Ada.',
    '09-21! Our daughter Wren was born at dawn! She has ten fingers and opinions.',
    '10-03 Three hours of sleep, in five helpings.',
    '12-02!~ Good morning, Wren. That white stuff is snow. It is your very first.',
  ],
];

/** The days before today, latest first. */
export const SAMPLE_FORTNIGHT: string[] = [
  'This is a sample life. Everyone and everything in it is made up. Open My Life and press Play my life.',
  'The lake was so still that Biscuit barked at the other dog in it.',
  'Played cards with Ada. I lost again, but with more understanding.',
  'Found his handwriting in the seed tin and cried. I miss Grandpa Joe.',
  'Moth brought in a leaf and presented it like a trophy.',
  'Coffee on the porch with Mum, in every coat we own.',
  'Wren laughed for the first time! At the toaster. So happy.',
  'Baked bread. It could stop a door, and now does.',
  'A long walk round the lake with Jo.',
  'Read the same picture book to Wren nine times.',
  'Soup, a long call, early night.',
  'Played the guitar for Wren, who slept through it. A fair review.',
  'Biscuit has dug a hole of some ambition.',
];
