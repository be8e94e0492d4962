import { anyOf, wordSet } from './patterns';

export const MONTH = anyOf(`
  jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?,
  aug(?:ust)?, sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`);

export const WEEKDAY = anyOf(`
  sun(?:day)?, mon(?:day)?, tue(?:s|sday)?, wed(?:s|nesday)?,
  thu(?:rs?|rsday)?, fri(?:day)?, sat(?:urday)?`);

/** After a number and a name, these can hardly be anything but a street. */
export const STREET_TYPES = wordSet(`
  street st road rd avenue ave av boulevard blvd lane ln crescent cres terrace
  ter tce parkway pkwy highway hwy freeway fwy expressway expy turnpike tpke
  causeway cswy mews pde cct cir trl plz pl ct cl sq gdns esplanade`);

/** Street types that are also everyday words: "2 way call", "5 min walk". */
export const EVERYDAY_STREET_TYPES = wordSet(`
  drive dr way court place close square circle circuit parade gardens grove
  trail loop pike plaza park hill row walk yard wharf quay market green gate
  rise view vale alley path run crossing point ridge cove heights landing
  common commons mall promenade approach embankment circus arcade passage`);

export const COMPASS_POINTS = wordSet(`
  n s e w ne nw se sw north south east west northeast northwest southeast
  southwest`);

/** Words of a sentence, which end the name of a street, a town or a place. */
export const SENTENCE_WORDS = wordSet(`
  a an the and or but if so as at by for from in into of off on to with without
  near opposite behind next until till before after between is are was were be
  been has have had can could will should would must do does don't i i'm i'll
  we we're we'll you you're you'll your our my me us it it's they their he she
  his her this that these there here which who when where what not any all each
  per only also just then now again about please pls thanks thank regards cheers
  sincerely hi hello dear see call text reply bring ring ask use enter come
  arrive allow take get go let visit email contact tel ph phone fax ref
  reference order total code pin pnr id password passcode confirmation confirmed
  booking booked reservation appointment appt reminder date time parking
  directions map questions note cancel confirm unsubscribe starts begins today
  tomorrow tmrw tonight yesterday am pm noon ok x`);

/** What a number counts when it is no house number. */
export const COUNTED_THINGS = wordSet(`
  min mins minute minutes hr hrs hour hours day days night nights week weeks
  month months year years mile miles km metres meters ft feet blocks people
  person guest guests adult adults child children kids players seat seats ticket
  tickets item items bags space spaces rooms bed bedroom car cars hole holes
  course courses points o'clock provider wheel star more other free`);

/** Words that mark a place. Surnames such as Hall and Park are left out. */
export const VENUE_TYPES = wordSet(`
  airport terminal station hospital clinic surgery practice pharmacy dental
  medical vet vets veterinary opticians centre center library museum gallery
  theatre theater cinema arena stadium gardens zoo cathedral mosque school
  college university academy campus hotel inn resort restaurant cafe café bistro
  grill pub tavern bakery diner pizzeria brewery winery salon spa barbers studio
  gym club rink mall plaza square pier garage motors depot courthouse community
  village memorial street road avenue`);

/** States and provinces. A name of two words is known by its last. */
export const STATE_NAMES = wordSet(`
  ak al ar az ca co ct dc de fl ga hi ia id il in ks ky la ma md me mi mn mo ms
  mt nc nd ne nh nj nm nv ny oh ok or pa pr ri sc sd tn tx ut va vt wa wi wv wy
  ab bc mb nb nl ns nt on pe qc sk nsw vic qld tas act sa alabama alaska arizona
  arkansas california carolina colorado connecticut dakota delaware florida
  georgia hampshire hawaii idaho illinois indiana iowa island jersey kansas
  kentucky louisiana maine maryland massachusetts mexico michigan minnesota
  mississippi missouri montana nebraska nevada ohio oklahoma ontario oregon
  pennsylvania tennessee texas utah vermont virginia washington wisconsin
  wyoming york`);
