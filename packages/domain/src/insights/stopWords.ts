// Lemmas, so "see" covers "saw". Adverbs are absent because the lexicon identifies them.
const FUNCTION_WORDS = `
  about above across after against ah albeit all along alongside although am amen amid among amongst
  an and another any anybody anyone anything anyways are around as at atop be because before behind
  below beneath beside besides between beyond both but by can cannot could despite do done down dr
  during each eh either else etc every everybody everyone everything except few for from gonna gotta
  have he hello her hers herself hey hi him himself his hmm how huh if in inside into is it its itself
  kinda least less like lol many may me might mine more most mr mrs ms much must my myself near
  neither no nobody none nor not nothing of off oh ok okay on one oneself onto or other ought our ours
  ourselves out outside over own past per please plus pm same several shall she should since so st some
  somebody someone someplace something sorta such than that the thee their theirs them themselves
  there these they thine this those thou though through throughout thru thy til till to toward towards
  uh um under underneath unless unlike until unto up upon us versus via vs wanna we what whatever when
  whenever where whereas wherever whether which whichever while whilst who whoever whom whose why will
  with within without would wow ye yeah yes you your yours yourself yourselves
  arent cant couldnt didnt doesnt dont hadnt hasnt havent hes im isnt ive shes shouldnt thats theres
  theyre wasnt werent whats wont wouldnt youre`;

const NUMBERS_AND_TIMES = `
  two three four five six seven eight nine ten eleven twelve fifteen twenty thirty forty fifty sixty
  hundred thousand first second third fourth last next half couple bunch bit lot number pair
  minute hour day week month year time moment today tonight tomorrow yesterday morning afternoon
  evening night weekend clock ago monday tuesday wednesday thursday friday saturday sunday january
  february march july september october november december`;

// "God" and "Lord" introduce most entries of this journal, as "dream" does.
const NARRATION = `
  dream vision word scripture verse chapter entry journal god lord asleep awake awaken wake sleep
  scene image picture impression sense feel recall remember forget realize recognize notice
  see look watch hear listen say tell ask talk speak answer reply explain mention comment discuss
  think know believe guess suppose wonder decide figure understand mean seem appear assume expect
  go come get take make put give keep let bring use try want need start begin stop end finish continue
  happen become turn move walk sit stand stay leave find show hold pull push pick set lie pass reach
  arrive enter approach return head follow meet check grab hand include involve manage live work
  open close run play help wait change point place way thing stuff sort kind type part piece side
  front back top bottom middle edge corner left right area spot line end rest fact idea reason case
  person people man woman guy lady girl boy group life name situation problem course detail
  good bad great nice fine big large huge little small tiny long short high low old new young real
  actual sure certain able different similar whole entire full weird strange odd funny normal regular
  usual familiar unfamiliar unknown particular clear aware ready pretty hard easy wrong okay
  interesting various main only very well better best later early late far others male female fellow
  room floor seat wear surprise recollection attempt proceed observe locate suggest consider
  step laying laid inch notion direction`;

/** Where things happen in most stories. These rank lower, but can still be themes. */
const SETTING_WORDS = new Set(
  `apartment arm bathroom bed bedroom building car chair couch desk dress eye face foot friend
  furniture ground hair hall hallway hand house kid kitchen paper stair street table wall window`.split(
    /\s+/,
  ),
);

const STOP_WORDS = new Set(`${FUNCTION_WORDS} ${NUMBERS_AND_TIMES} ${NARRATION}`.split(/\s+/));

export function isStopWord(lemma: string): boolean {
  return STOP_WORDS.has(lemma);
}

export function isSettingWord(lemma: string): boolean {
  return SETTING_WORDS.has(lemma);
}
