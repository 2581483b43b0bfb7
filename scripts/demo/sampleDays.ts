// The sample life's memories, all made up. Each row is a year's, oldest first, ending last year.
// A memory is `MM-DD text`; a `*` after the date gives it a picture.

export const SAMPLE_YEARS: string[][] = [
  [
    '02-11 Got lost looking for the library and found a pottery studio instead.',
    '03-20 Jo lent me a pen in the exam. I still have the pen, and apparently now a friend.',
    '05-09* Revised on the lawn until the sprinklers came on. Notes: ruined. Mood: excellent.',
    '05-27 Last exam done. Jo and I ate chips on the library steps in total silence.',
    '06-29 Graduated. Mum cried before my name was even read out.',
    '10-14 Still on campus, shelving books for rent. The library smells like October.',
  ],
  [
    '01-19* Keys to the new flat. One room, one window, the whole city in it.',
    '02-04 First day at work. Ravi showed me which lift to avoid.',
    '04-13 Took the tram to the end of the line just to see what was there. A bakery.',
    '07-06 Ada from upstairs knocked to ask about the smoke. It was my dinner.',
    '07-21 Ada brought a fire blanket and a recipe. We burned it together.',
    '07-30 Walked Ada to the tram, then walked to the next stop, then the next.',
    '11-15 Rain all week. The tram windows make the whole city look painted.',
  ],
  [
    '01-08 Ravi and I fixed the bug at midnight and high-fived an empty office.',
    '03-22 A grey cat has decided that our fire escape is hers. We are calling her Moth.',
    '04-02 Moth came indoors today, inspected everything, and slept in the bread bin.',
    '04-19* Dance party in the kitchen. Moth left in disgust.',
    '09-05 Ada said: what if we lived by the sea? I laughed, then looked up trains.',
    '12-18 Last day at the office. Ravi gave me the good stapler.',
  ],
  [
    '02-01* We live by the sea now. I keep going outside to check.',
    '03-15 First swim, both of us cold, neither admitting it.',
    '06-12 Came home from the market with tomatoes and a puppy. His name is Biscuit.',
    '06-13 Biscuit met the sea and barked at it for an hour. The sea is unbothered.',
    '06-28* Picnic under the lighthouse. Biscuit ate the sandwiches and some of the basket.',
    '08-20 Jo visited and we swam until the lighthouse came on.',
    '11-03 Storm all night. Four of us in one bed, two of us furry.',
  ],
  [
    '01-01 New Year swim. Never again, until next year.',
    '05-17* Married Ada on the sand. Biscuit carried the rings and nearly kept them.',
    '05-18 Mum led the wedding conga straight into the tide.',
    '05-25 Still finding confetti in my shoes.',
    '09-09 Saw an old cabin for sale by a lake. Only looking. Definitely only looking.',
  ],
  [
    '03-08* Moved into the cabin. The roof leaks in three places and I love all three.',
    '04-26 Biscuit finally went in the lake. Came out half the size and twice as proud.',
    '06-15 Fixed the cabin roof with Mum holding the ladder and giving notes.',
    '08-12* Stayed up on the jetty for the meteors. Ada counted forty, I counted Ada.',
    '08-13 Tried to light the fire with damp wood for an hour. Moth slept through all of it.',
    '08-30 Jo came for the weekend. Tag on the shore until nobody could stand.',
    '12-02 First snow on the far ridge. Soup, a long call home, early night.',
  ],
];

/** The days before today, latest first. */
export const SAMPLE_WEEK: string[] = [
  'This is a sample life. Everyone and everything in it is made up. Open My Life and press Play my life.',
  'The lake was so still that Biscuit barked at the other dog in it.',
  'Ada taught me the card game again. I lost again, but with more understanding.',
  'Moth brought in a leaf and presented it like a trophy.',
];
