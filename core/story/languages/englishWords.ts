import type { Cues, Language } from './language';

export const ENGLISH_WORDS: Omit<Language, keyof Cues | 'kin' | 'questions'> = {
  grammar: `a about above across after again against all almost along already also although always am an and
    another any anyone anything are around as at away back be because been before being between both but by
    came can can't cannot come coming could couldn't day days did didn't do does doesn't doing don't done down
    during each either else enough even ever every everyone everything few first for from get gets getting go
    goes going gone good got had hadn't has have haven't having he he's her here hers herself him himself his
    how however i i'd i'll i'm i've if in into is isn't it it's its itself just last least less let like little
    lot lots made make makes making many may maybe me might mine more most much must my myself never new next no
    nobody none nor not nothing now of off on once one only onto or other others our ours out over own per
    perhaps quite rather really said same saw say says see seen shall she she's should since so some someone
    something still such take taken than that that's the their them then there there's these they they're
    thing things think this those though thought three through till time to today together told tomorrow tonight
    too took two under until up upon us very was wasn't way we we'll we're we've well went were what when where
    whether which while who whole whom whose why will with within without won't would yes yesterday yet you
    you're your`,
  common: `able actually afternoon ago air alone answer arrive ask ate autumn awake bag bath beat became bed
    bedroom began begin behind believe big bill bird bit black blue board boat body bottle bought box boy bread
    break bring brought brown build bus busy buy call car card care carry catch caught chair chance change chat
    cheap check cheese chicken chocolate chore church city class clean clear clock close clothes cloud cold
    college colour company complete cool corner couch country couple course cup cut dark date dear decide deep
    desk different dinner dish door drank dream dress drink drive drop drove dry early easy eat egg end evening
    event ever extra eye face fact fall family far fast feed feel feet fell felt field fill find fine finish fish
    five fix floor flower fly follow food foot forget forgot found four free fresh friday friend front fruit full
    game gave girl give glass grass green grey group grow guy hair half hand hang hard hat head hear heard heart
    heavy held help high hill hit hold home hot hour house huge idea inside job join jump keep kept key kid kind
    kitchen knew know lake large late later laundry lay learn leave left leg leftover lesson letter life light
    line list listen live local long look low lunch mail man matter meal mean meet men mess message met middle
    milk mind minute moment monday money month moon morning move name near nearly need news night noon normal
    note number office often okay old online open order ordinary outside paid paper park part past pay people
    person phone photo pick picture piece place play please point post pretty pull push put question quick quiet
    ran reach read ready real receive red rest return rice ride right river road room round run sandwich sat
    saturday save school season second seem sell send sent set seven shirt shoe shop short show shower side sign
    simple sit six sky sleep slow small sofa soft soon sound speak special spend spent spoke spring stand star
    start stay step stood stop store story street strong student stuff summer sun sunday sure table talk taste
    tea teach teacher tell ten text thank thursday tidy tiny tired top touch town traffic travel tree trip true
    try tuesday turn understand use usual view visit voice wait wake walk wall want warm wash watch water wear
    weather wednesday week weekend white wide wind window winter woke woman women wood word wore work world write
    wrong wrote year yellow young`,
  shared: `a am an as at be by come do for go had has he her i in is it me my no of on or so to us was we will also
    all her here over under man men die dies done ever met hat bad war gift kind fast hand wind winter warm arm
    baby party happy super cool fun love ok okay top festival picnic weekend film concert restaurant cafe hospital
    piano pizza sushi yoga gym camping shopping tennis football golf bar pub chat pain son pet mum mama papa date
    job test team star sale table content surprise perfect brilliant fabulous win won best great last see let`,
  spelling: /^[a-z]{2,}(?:ing|[^ae]ed|ly|ness|ful|ght|ous|ship|'s|n't)$|^(?:th|wh)[a-z]+$/,
  turns: 'but so then because though although and while until when after before',
  articles: 'the',
  owning: 'my our',
  selves: `i i've i'm we we've we're me us my our`,
  dying: 'died passed',
  beforeDeeds: 'has have had just finally sadly today officially',
  losing: 'lost',
  past: /^(?:\w{2,}ed|was|were|had|got|went|did|ate|ran|saw|met|made|took|won|today)$/,
  names: {
    plain: `will may june april august mark bill rose grace hope joy faith dawn summer autumn sky rain river
      art pat sue rob bob jack frank max ray drew chase grant hunter lily daisy ivy holly poppy violet iris olive
      hazel amber ruby pearl jade crystal heather willow robin wren penny sandy rusty lucky buddy happy sunny
      honey sugar ginger pepper biscuit cookie muffin peanut bean pickle mango peach coco cocoa mocha toffee
      waffle noodle nugget pumpkin shadow smokey spot patch socks boots mittens tiger bear fox moth mouse bird
      bunny kitty blue red scout angel star storm snow misty dusty rocky cliff dale glen carol don guy miles
      nick rich rick chip chuck gene bud sunday an so do he me you can the my in on at it`,
    relatives: [
      'mum mom mother mummy mommy mam mama',
      'dad father daddy papa',
      'grandma granny gran nan nana grandmother',
      'grandpa grandad granddad grandfather',
    ],
    titles:
      'aunt auntie aunty uncle cousin mr mrs ms miss dr sir lady lord little big old baby my the',
    others: 'his her their your a whose',
    plainBefore: 'a an the my some',
    plainAfter: `i you he she it we they be have not do go try see need get the there this that`,
    months: 'april may june august',
    monthBefore: 'in of last next this early late mid since until till by for from every',
  },
};
