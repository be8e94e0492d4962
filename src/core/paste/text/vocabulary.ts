import { anyOf, wordSet } from './patterns';

export const MONTH = anyOf(`
  jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?,
  aug(?:ust)?, sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`);

export const WEEKDAY = anyOf(`
  sun(?:day)?, mon(?:day)?, tue(?:s|sday)?, wed(?:s|nesday)?,
  thu(?:rs?|rsday)?, fri(?:day)?, sat(?:urday)?`);

/** Words of a sentence, which end the name of a street, a town or a place. */
export const SENTENCE_WORDS = wordSet(`
  a an the and or but if so as at by for from in into of off on to with without
  near opposite behind next until till before after between is are was were be
  been has have had can could will should would must do does don't i i'm i'll
  we we're we'll you you're you'll your our my me us it it's they their he she
  his her this that these there here which who when where what not any each
  per only also just then now again about please pls thanks thank regards cheers
  sincerely hi hello dear see call text reply bring ring ask use enter come
  arrive allow take get go let visit email contact tel ph phone fax ref
  reference order total code pin pnr id password passcode confirmation confirmed
  booking booked reservation appointment appt reminder date time parking
  directions map questions note cancel confirm unsubscribe starts begins today
  tomorrow tmrw tonight yesterday am pm noon ok x`);

/** Words that mark a place. Surnames such as Hall and Park are left out. */
export const VENUE_TYPES = wordSet(`
  airport terminal station hospital clinic surgery practice pharmacy dental
  medical vet vets veterinary opticians centre center library museum gallery
  theatre theater cinema arena stadium gardens zoo cathedral mosque school
  college university academy campus hotel inn resort restaurant cafe café bistro
  grill pub tavern bakery diner pizzeria brewery winery salon spa barbers studio
  gym club rink mall plaza square pier garage motors depot courthouse community
  village memorial street road avenue ave blvd`);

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
