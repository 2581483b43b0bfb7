import { ENGLISH_MOTIFS } from './englishMotifs';
import { ENGLISH_QUESTIONS } from './englishQuestions';
import { ENGLISH_TONES } from './englishTones';
import { ENGLISH_WORDS } from './englishWords';
import type { Language } from './language';

function formsOf(word: string): string[] {
  const stem = word.replace(/e$/, '');
  const doubled = word + word.at(-1);
  const forms = [
    word,
    `${stem}ed`,
    `${stem}ing`,
    `${word}${/(?:s|sh|ch|x)$/.test(word) ? 'es' : 's'}`,
  ];
  if (/[^aeiou]y$/.test(word)) forms.push(`${word.slice(0, -1)}ies`, `${word.slice(0, -1)}ied`);
  if (/[^aeiou][aeiou][bdglmnpt]$/.test(word)) forms.push(`${doubled}ed`, `${doubled}ing`);
  return forms;
}

const KIN = `mum mom mother mummy mommy mama mam dad father daddy papa parent parents stepdad stepmum
  stepmom stepfather stepmother grandma granny gran nan nana nanna grandmother grandpa grandad
  granddad grampa grandfather grandparent grandparents brother brothers sister sisters son sons
  daughter daughters child children baby aunt auntie aunty uncle uncles cousin cousins niece
  nephew grandson granddaughter godmother godfather relative relatives friend friends classmate
  colleague neighbour neighbor`;
const LOVES = 'wife husband partner girlfriend boyfriend fiance fiancee spouse gf bf hubby lover';

export const ENGLISH: Language = {
  ...ENGLISH_WORDS,
  ...ENGLISH_TONES,
  motifs: ENGLISH_MOTIFS,
  questions: ENGLISH_QUESTIONS,
  formsOf,
  kin: `${KIN} ${LOVES}`,
  classes: {
    kin: `${KIN} @love`,
    love: LOVES,
    pet: `dog cat puppy pup kitten kitty rabbit bunny hamster parrot budgie horse pony tortoise pet
      ferret greyhound labrador spaniel terrier collie beagle retriever puppies kittens`,
    owners: `mum's mom's dad's mother's father's grandma's grandpa's grandad's nan's gran's granny's`,
    my: 'my our his her their your',
    a: 'a an the my our his her their some this that another',
    we: `i we i've we've i'm we're`,
    them: 'him her them me us you',
    be: `is was are were am be been being i'm it's he's she's we're they're`,
    go: 'go goes going went gone headed heading drove walked came',
    get: 'get gets getting got gotten',
    have: 'have has had having',
    make: 'make makes making made',
    take: 'take takes taking took taken',
    see: 'see sees seeing saw seen watch+',
    feel: 'feel feels feeling felt',
    not: `not never didn't couldn't can't cannot won't wouldn't don't doesn't wasn't isn't hadn't
      haven't didnt couldnt cant dont`,
    meal: 'breakfast brunch lunch dinner supper meal',
    dish: `soup stew curry pasta lasagna lasagne risotto pizza pancakes waffles omelette omelet eggs
      bread sourdough cake cookies biscuits brownies muffins scones pie jam chili chilli tacos
      dumplings noodles ramen chicken steak salad sauce roast biryani spaghetti burgers cupcakes`,
    snack: `sandwich sandwiches burger cheeseburger hamburger burrito donut donuts doughnut chocolate
      dessert snack fries chips toast cereal porridge oatmeal smoothie cheesecake bacon fruit`,
    home: 'house flat apartment home place condo cottage cabin studio dorm',
    exam: `exam exams examination examinations midterm midterms finals viva gcses sats`,
    sport: `football soccer basketball baseball softball tennis volleyball cricket rugby hockey golf
      badminton netball pickleball padel handball lacrosse`,
    instrument: `piano guitar violin cello drums ukulele flute saxophone trumpet clarinet banjo bass`,
    thing: `phone battery batteries laptop computer car engine wifi internet printer boiler fridge
      plant plants basil fern tomatoes wind conversation party signal headphones bulb torch
      character tv mouse starter van bike camera router machine dishwasher yeast seedlings`,
    count: `one two three four five six seven eight nine ten twenty few several many 2 3 4 5 6 7 8 9 10`,
  },
  denial: `@not, no, without, nor, instead of, rather than, no longer, nobody, hardly, barely,
    skip+, missed, forgot, cancelled|canceled, gave up, too ~ to|for, unable, neither, aren't,
    weren't, hasn't, almost|nearly`,
  undoing: `cancelled|canceled|postponed, called off, fell through, @be off $, @not happen`,
  wish: `will, i'll|we'll|she'll|he'll|they'll, gonna, wanna, want+|wish+|hope+|plan+, would|might|should,
    i'd|we'd like|love, if, maybe, book|booked|booking @a|tickets|flights, look+ forward, can't|cannot wait,
    dream+|dreamt of|about|that|i|we, think+|thought of|about, need+ to, about to, @be going to be|get|have,
    talk+ about|of, invited|invitation|invite to, prepare+|ready|save+ for, remember+, remind+, pretend+,
    since, till @my, anniversary of`,
  otherTime: `tomorrow, next week|weekend|month|year|spring|summer|autumn|fall|winter|time,
    next monday|tuesday|wednesday|thursday|friday|saturday|sunday,
    next january|february|march|april|may|june|july|august|september|october|november|december,
    in @count|a weeks|months|week|month|days time? $, year|years|months ago, years|year since, last year,
    someday, upcoming, @be soon|coming, used to, when i was young|younger|little|small`,
};
