import type { Cues } from './language';

export const ENGLISH_MOTIFS: Cues['motifs'] = {
  wedding: {
    event: `@get married, ^ married, @we|just|finally married, our|my wedding day? $, tied the knot,
      eloped, said i do, @go|attended|at ~ wedding, ^ wedding $`,
    sure: `wedding, i|we married, newlyweds, @go ~ marriage, marriage ceremony|function, down the aisle, nikah`,
    hint: 'bride, groom, bridesmaid+, vows, best man, confetti, reception, first dance, married',
  },
  baby: {
    event: `@be born at|on|this|today|last|yesterday, @be born $, ^ born at|on|this|today|last, @kin born, gave|given|giving birth, birth of,
      had|has a|our|her|their|my first|second|third? baby, arrived ~ pounds|lb|lbs|ounces|oz, arrived at ~ weighing, baby girl|boy? arrived, baby is here,
      our daughter|son arrived, our daughter|son is here, it's a girl|boy, welcome to the world,
      welcomed ~ baby|daughter|son|twins, became|become a|an father|mother|dad|mum|mom|aunt|uncle|grandmother|grandfather|grandma|grandpa,
      became parents|grandparents, delivered a ~ baby, blessed with a ~ baby|boy|girl`,
    sure: `newborn, new born, baby|baby's, pregnant, pregnancy, ultrasound, unborn, pram, stroller,
      nappy|nappies|diaper|diapers, breastfeed+, week scan, christening, waters broke`,
    hint: 'midwife, cot|crib, teething, crawl+, first steps|word|tooth|smile, labour|labor',
  },
  birthday: {
    sure: `birthday|birthdays|bday, b day, blew|blow+ out ~ candles, turned|turns @count|18|21|30|40|50|60|70|80|90|thirty|forty|fifty|sixty today|$,
      turned|turns @count|18|21|30|40|50|60|70|80|90|thirty|forty|fifty|sixty $`,
    hint: 'cake, candles, presents, balloons, party',
  },
  graduation: {
    event: `graduated, graduation day|ceremony, my graduation, ^ graduation $, @get|received my degree|diploma|phd|doctorate,
      defended my thesis|dissertation|phd, passed my viva`,
    sure: 'graduation, graduating, convocation, cap and gown',
  },
  newJob: {
    event: `@get|landed|accepted|offered|found the|a|my|that|his|her new|first|dream? job, job offer, @get hired, i was|am hired,
      start+ ~ new|first job, start+ work|working at|as, ^ new job, first day at|of|in|on @a? new? work|job|office|company,
      @get|@be promoted, @get|received|earned a|the|my promotion, signed ~ contract, accepted the|their job? offer from, offer letter, offered me the|a job|position|role`,
    sure: 'new job|role, job interview, @get a job, interview for ~ job',
    hint: 'interview, promotion, first day, onboarding',
  },
  exam: {
    sure: `@exam, driving|theory|maths|math|physics|chemistry|biology|spelling|history test,
      pass+|fail+|aced|flunked|sat @a ~ test|quiz, revision, revising, study+ for, thesis, dissertation`,
    hint: 'study+, test, homework, grade|grades|marks, results, essay, revised, lecture+, library',
  },
  moving: {
    event: `move+ in|into ~ @home, moved in together|with|today, moved in $, moving day, moved house|home|abroad,
      @we|finally moved to, ^ moved to, keys to ~ @home, @get|collected the|our keys, picked up the|our keys,
      first night in ~ new @home, bought a|our|my new|first|own? house|flat|apartment|home, moved out, emigrated, relocated`,
    sure: 'moving boxes|van|truck|house, removal van|men, movers, housewarming, new house|flat|apartment|home, pack+|unpack+ ~ boxes',
    hint: 'boxes, unpack+, lease, packing, landlord',
  },
  newPet: {
    event: `adopt+|rescued ~ @pet, @get|bought a|our|my new|little|first|1st? @pet, brought|bring+ home ~ @pet, brought ~ @pet home, home from the shelter|rescue|breeder, ^ meet ~ our|my new @pet, ^ our|my new @pet,
      came home ~ with ~ puppy|kitten, and a puppy|kitten $, ^ adopted, we adopted, @pet from the shelter|pound|rescue`,
    sure: 'new @pet',
    hint: 'puppy|kitten, shelter, adopt+',
  },
  love: {
    event: `@get|we're engaged, we are engaged, ^ engaged $, proposed to @them $, proposed to my @love, proposed $, proposed and|at|on|today|tonight|last, @be engaged $, she|he said yes,
      asked ~ to marry, first kiss, fell in love, first date`,
    sure: `date night, on a date, in love, our|wedding|happy|year anniversary, anniversary dinner|trip|today, valentine|valentine's|valentines, romantic, honeymoon,
      kiss+ ~ @love, @love ~ kiss+, we kissed, @love ~ loves|loved me, my crush, asked me to be his|her girlfriend|boyfriend|wife|husband, engagement ring|party, proposing to, asked @them out`,
    hint: 'kiss+, held|holding hands, roses, proposed',
  },
  festival: {
    sure: `festival, christmas, xmas, easter, halloween, thanksgiving, diwali, holi, eid, hanukkah, passover,
      new year's eve|day|party, lunar|chinese new year, nowruz, fireworks, carnival, parade, funfair,
      bonfire night, county|state|summer|village fair, trick or treat+, fourth|4th of july, hogmanay`,
    hint: 'lanterns, costume+, celebrate+, decorations',
  },
  flight: {
    sure: `flight|flights, airport, plane|airplane|aeroplane, flew|flying to|home|back|out|in|into, landed in, jet lag|lagged, layover`,
    hint: 'passport, landed, boarding, suitcase, luggage',
  },
  train: {
    sure: `the|a|by|night|sleeper|steam|last|early train, train to|ride|journey|trip|home|station|was, railway, eurostar, amtrak, tram`,
    hint: 'platform, station, carriage, trains, subway|metro',
  },
  roadTrip: {
    sure: `road trip, roadtrip, long|scenic drive, drove ~ hours|miles, drove up|down|across|along, for a drive, campervan, camper van, hit the road`,
    hint: 'motorway|highway|freeway, drove|driving, trip, motel',
  },
  sea: {
    sure: `beach|beaches, sea, seaside, ocean, surf+, snorkel+, scuba, sailing, swim|swam|swimming|swims, kayak+, paddleboard+, sandcastle+, rock pools, snorkelling`,
    hint: 'waves, sand, coast, tide, shore, boat, pool, lake, harbour|harbor, ferry, island, pier',
  },
  hike: {
    sure: `hike+, trek|trekking|trekked, climbed ~ mountain|hill|peak, backpacking, hillwalking, rambling,
      walk+ ~ woods|forest|hills|mountains|moor|moors|trail|fells, reached the summit, rock climbing`,
    hint: 'trail+, mountain+, summit, walk+, ridge, waterfall, woods|forest, boots, climb+',
  },
  camping: {
    sure: 'camping, camped, campsite|campground, tent|tents, campfire, sleeping bag|bags',
    hint: 'camp, marshmallows, caravan',
  },
  run: {
    sure: `jog+, marathon, parkrun, 5k|10k, for a ~ run, morning|evening|long|first|trail|daily|mile|km|easy|my|good|great|best|quick|short run, @go running,
      ran ~ mile|miles|km|kilometres|kilometers|laps, treadmill, running club|shoes`,
    hint: 'ran, running, race, pace, personal best',
  },
  bike: {
    sure: 'bike+, bicycle+, cycling, cycled, cycle ride|to|home, peloton',
    hint: 'pedal+, puncture, helmet, rode',
  },
  ballGame: {
    sure: `@sport, play+ ~ ball|catch|squash, bowling, scored ~ goal|goals|try, home run, five a side, kickabout, ping pong, touchdown, world cup, super bowl`,
    hint: 'match, team, goal, stadium, league, inning+, ball, scored, tournament, playoff+',
  },
  gym: {
    sure: `gym, workout|workouts, worked|working|work out at|today|with|this|for, ^ worked out $, yoga, pilates, crossfit, zumba, exercise+, lift+ weights,
      deadlift+, squats, bench press, push|pull ups, pushups, spin class, weightlifting`,
    hint: 'weights, reps, trainer, stretching, fitness',
  },
  cooking: {
    sure: `cook+, bake+, @make|prepare+ ~ @dish|@meal, @make|prepare+ some|a|my ~ @dish, recipe|recipes, barbecue+|barbeque|bbq, grilled|grilling, homemade @dish, meal prep, cookout`,
    hint: 'kitchen, oven, @dish, homemade, dough',
  },
  mealOut: {
    sure: `restaurant|restaurants, @go|@take ~ out? for|to @meal|pizza|sushi|tacos|burgers|ramen|curry, out for|to @meal|eat, ate|eat+|dine+ out, @meal out|date,
      @meal at a|the new|little|nice? cafe|pub|place|hotel, diner, bistro, pizzeria, steakhouse, buffet, brunch, sushi, tapas, dim sum, burger|hamburger|pizza|taco joint|place,
      @go for|to lunch|dinner with`,
    hint: '@meal at, waiter|waitress, menu, ordered',
  },
  picnic: { sure: 'picnic+, picnicked, @meal|sandwiches in|on the park|grass' },
  coffee: {
    sure: `coffee|coffees, latte, cappuccino, espresso, flat white, cafe, starbucks, cup|pot|mug of ~ tea, cuppa, afternoon|green|morning tea, chai, hot chocolate, matcha, drank|drinking|sip+ ~ tea`,
    hint: 'tea, croissant',
  },
  drinks: {
    sure: `beer|beers, wine, cocktail+, pub, pint|pints, for|had|after drinks, drinks with|at|after, happy hour, brewery, whisky|whiskey, champagne, prosecco, margarita+, gin, at|to a|the bar, @get drunk`,
    hint: 'bar, drinks, hangover|hungover, toast+',
  },
  music: {
    sure: `concert+, gig, music, song|songs, @instrument lesson|lessons|practice, play+|practise+|practice+|learn+ ~ @instrument, piano|guitar|violin|cello|ukulele,
      choir, karaoke, orchestra, opera, sang|singing, album|albums, band practice|played|rehearsal, playlist, recital, jazz, vinyl`,
    hint: 'band, dance+, sing, listen+, rehearsal, radio',
  },
  film: {
    sure: `movie|movies, film|films, cinema, netflix, documentary, watch+ ~ tv|television|show|shows|series|episode|episodes|cartoons|anime, binge watched|watching, tv show|series, season finale, rewatch+`,
    hint: 'popcorn, episode+, theatre|theater, tv, watch+',
  },
  book: {
    sure: `read|reading|reads|finished|started|finishing ~ book|books|novel|chapter|chapters|story|stories|poems, novel, book club, good|new|great book, bookshop|bookstore, kindle, audiobook,
      read|reading in|on the? bed|bath|sofa|garden, read until|all, bedtime story|stories`,
    hint: 'book|books, read|reading, library, chapter, author, poetry',
  },
  games: {
    sure: `board|video|card|computer game|games, videogame+, game|games night, chess, scrabble, monopoly, poker, bingo, jigsaw, crossword, sudoku, xbox, playstation, ps4|ps5, nintendo,
      minecraft, mario, zelda, pokemon, catan, gaming, play+ cards, play+ ~ games, pub quiz, trivia, dungeons and dragons, high score, play+ ~ game|online, mahjong, dominoes, wordle`,
    hint: 'game|games, puzzle+, play+, dice',
  },
  making: {
    sure: `knit+, crochet+, sew|sewed|sewing, pottery, woodwork+, paint|painted|painting, sketch+, drew a|an, drawing, embroidery, quilt+, craft|crafts|crafting, diy, origami, lego,
      built|build+|assembled ~ shelf|shelves|table|bench|shed|desk|bookcase|model|birdhouse|chair, put up ~ shelves, watercolour+|watercolor+`,
    hint: 'built, fixed|repair+, glue, clay, sanded, workshop, yarn',
  },
  garden: {
    sure: `gardening, garden, allotment, planted|planting, weeding|weeded, mow+, watered|watering, seedlings, sowed|sowing, repot+, prune+, compost, greenhouse, harvested, my plants`,
    hint: 'plants, seeds, lawn, tomatoes, bulbs, flowers, bloom+, yard|backyard, roses',
  },
  shopping: {
    sure: `shopping|shopped, mall, groceries, grocery, supermarket, bought|purchased|ordered ~ new, @go to the ~ store|shops|market, farmers|farmer's|flea market, thrift+, charity shop|shops, ikea, on sale, bought myself, bought|purchased ~ clothes|shoes|dress|shirt|jeans|jacket|phone|laptop, clothing|shoe|toy store, walmart|costco`,
    hint: 'bought|purchased|buy|buying, store|shop|shops, market, bargain, sale, shoes|dress',
  },
  work: {
    sure: `at work, at|in the|my office, my boss|manager|supervisor, coworker+, co worker|workers, deadline+, work meeting|project|day|trip|call, workday, day of work|meetings, overtime, night|double|long|late shift,
      worked late|all|from, working late|from, presentation, back to work, meetings, @get|received a ~ raise|bonus, pay rise|raise, spreadsheet+, work done, project|projects|task|job at|for work, during work, business meeting|deal|trip`,
    hint: 'work, office, meeting, project, client+, colleague+, boss, emails, shift, report, job',
  },
  sleep: {
    sure: `nap+, slept in|late|well|badly|for|until|till|through|all, sleep|sleeping in, lie in $, early night, good|great|full night's? sleep, night's sleep, night of ~ sleep, hours of? sleep, insomnia, bed early, overslept, sleep until|till, well|fully rested, deep|good|nice|sound|extra sleep`,
    hint: 'sleep|slept|sleeping|asleep, bed, dozed',
  },
  rain: {
    sure: 'rain+, rainy, drizzle+, downpour, umbrella, pouring down, poured all, monsoon, puddles',
    hint: 'soaked|drenched, wet',
  },
  snow: {
    sure: 'snow+, snowy, snowman|snowmen, snowball+, snowfall, snowflakes, blizzard, sledging|sledding, ski|skiing|skied, snowboard+, snowstorm',
    hint: 'frost, ice, freezing, sled|sledge',
  },
  storm: {
    sure: 'storm|storms|stormy, thunder, thunderstorm+, lightning, hurricane, tornado, typhoon, cyclone, gale|gales, hailstorm',
    hint: 'wind|winds|windy, power cut|outage, hail, flood+',
  },
  walk: {
    sure: `for|on a ~ walk|stroll|wander, @take|@have a ~ walk|stroll, morning|evening|afternoon|long|nice|daily|short|quiet|sunday walk|walks, stroll+, @go for? walking,
      walk+ in|through|around|round|along|by the|a|my|our ~ park|lake|river|block|town|neighborhood|neighbourhood|canal|city|fields|village, walk+ the|my|our dog|dogs, dog walk|walks, a walk with|in|to|around|outside,
      to|at|in the|a local? park, playground`,
    hint: 'walk+, park, fresh air, wander+',
  },
  pet: {
    sure: `my|our|the|a|both little|old|big|two|new? dog|dogs|dog's|cat|cats|cat's|puppy|puppies|pup|pups|kitten|kittens|kitty|kitties|doggy|hamster|pets, my|our pet|rabbit|bunny, purr+, tail|tails wagging, wag+ ~ tail, the vet, play+ fetch`,
    hint: 'dog|dogs|cat|cats, bark+, meow+, paws, petting|petted',
  },
  meal: {
    sure: `ate, eating|eaten, to eat, @have ~ @meal|@dish|@snack, @meal with|together, for @meal, eat ~ @meal, family|sunday @meal|roast, ice cream, takeaway|takeout, potluck, order+ ~ pizza|food|chinese|curry, leftovers,
      delicious|tasty|good|great|nice|lovely|big|favorite|favourite ~ @meal|food|@dish|@snack, @meal @be ~ delicious|tasty|good|great, @make me|us ~ @meal|@snack|@dish`,
    hint: '@meal, @dish, @snack, food, delicious|tasty|yummy',
  },
  sun: {
    sure: `sunny, sunshine, sunrise, sunset, sunlight, sunbathe+, heatwave, the|morning|evening sun, sun @be|shining|shone|came|comes|rose, blue sky|skies,
      beautiful|great|lovely|nice|perfect|gorgeous|glorious|warm weather, weather @be|today ~ beautiful|great|lovely|nice|perfect|gorgeous|warm`,
    hint: 'sun, dawn',
  },
  hug: {
    sure: 'hug+, cuddle+, snuggle+, embraced, my son|daughter|child|kid|toddler ~ kiss+, kiss+ my son|daughter|child|kid|kids',
    hint: 'my arms|lap',
  },
  illness: {
    event: `diagnosed, diagnosis, @have a ~ stroke, heart attack, rushed|taken|admitted to|into the? hospital, intensive care, broke @my leg|arm|wrist|ankle|hip|collarbone, @have @my|an? surgery|operation`,
    sure: `sick, @be|fell|@feel|taken ~ ill, illness, sickness, unwell, flu, fever, covid, migraine, in|to the? hospital, at hospital, at the hospital with|all|again, at the hospital $, surgery, chemo|chemotherapy, cancer, pneumonia, infection, food poisoning,
      @have|caught|with a bad|nasty|terrible|stinking? cold $, sore throat, vomit+, threw|throwing up, ambulance, emergency room, sprained, chickenpox, tonsillitis, toothache, tested positive, hospitalised|hospitalized, coma, leukemia|leukaemia`,
    hint: "doctor|doctors|doctor's|gp, headache, cough+, pain, medicine|antibiotics, nurse, operation, disease, hospital, a cold, injured|injury",
  },
  loss: {
    event: `died, passed away, @kin|@pet|he|she has? passed $, @kin|@pet|he|she passed this|last|on|peacefully, @kin|@pet|he|she @be dead|killed, killed|shot|hanged himself|herself, took his|her own life, death of, @my|mum's|mom's|dad's|father's|mother's|grandfather's|grandmother's death,
      lost my|our dear|best|old|beloved? @kin|@pet, we lost @kin|him|her, ^ lost @kin, i lost mum|mom|dad|grandma|grandpa, had to put ~ down $, goodbye to ~ the vet|vets|vet's, put ~ @pet down, @be put down $, @be put down today|this|yesterday, @be put to sleep, had to put ~ to sleep, miscarriage|miscarried, stillborn, slipped away peacefully|in|this|last, rainbow bridge, suicide, euthanised|euthanized`,
    sure: `funeral|funerals, burial, cremation|cremated, memorial service, eulogy, @my|@owners grave|ashes, scatter+ ~ ashes, grief|grieving, mourning, bereavement, rest in peace, ^ rip, condolences, we buried, passing away, pass away, loss of ~ @kin|@pet, coffin, obituary`,
    hint: 'death, cemetery, hospice',
  },
  parting: {
    event: `broke|broken up with, we|they|i broke|split up, we've broken|split up, ^ broke|split up $, dumped|ditched me, @get|@be dumped|ditched|divorced, @love|he|she has? left me $, @love left me,
      divorce ~ final|finalised|finalized|papers, we|parents|i separated|seperated, ended things, ended our|the relationship, it's over between, i are over|done|finished $, we're|are over $, asked for a divorce`,
    sure: `said|say|saying|says|waved|bid ~ goodbye|goodbyes|farewell, good bye|byes, goodbye to, farewell, breakup, break up, breaking up, divorce+, separation, separated from, moved|moving|moves away, leaving do|party|drinks,
      saw @them off, @kin left for ~ college|university|good|abroad, relationship ~ ended, parting`,
    hint: 'goodbye, leaving, last day',
  },
  quarrel: {
    sure: `argument|arguments, argued|arguing, quarrel+, @have a|another ~ fight|row|disagreement, fight|fought|row|fighting with, we fought, fell out with|over, falling out, shouted|yelled|screamed|snapped at, not speaking to, stormed out|off, slammed the door, bicker+`,
    hint: 'angry|furious, fight, shouting|yelling, apologise+|apologize+, conflict, disagreement',
  },
};
