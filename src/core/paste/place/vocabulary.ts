import { anyOf, wordSet } from '../text/patterns';

/** After a number and a name, these can hardly be anything but a street. */
export const SURE_STREET_TYPES = wordSet(`
  street st road rd avenue ave av boulevard blvd lane ln crescent cres terrace
  ter tce terr parkway pkwy highway hwy freeway fwy expressway expy turnpike
  tpke causeway cswy mews pde cct cir trl plz pl ct cl sq gdns esplanade wynd`);

/** Street types that are also everyday words: "2 way call", "5 min walk". */
export const EVERYDAY_STREET_TYPES = wordSet(`
  drive dr way wy court crt place close square circle circuit parade gardens
  grove gr trail loop pike plaza park hill row walk yard wharf quay market green
  gate rise view vale alley path run crossing xing point pointe ridge cove bend
  pass hollow heights landing common commons center centre ctr mall promenade
  approach embankment circus arcade bank bridge brae chase croft end fields glen
  meadow meadows mount passage side strand bypass concourse canyon creek bay`);

/** Streets that need no type. */
export const LONE_STREET_NAMES = wordSet(`
  broadway bowery kingsway queensway strand piccadilly whitehall cheapside
  embarcadero esplanade highway parade crescent avenue boulevard promenade`);

/** Types that come before the name: "avenue of the Americas", "rue Cler". */
export const LEADING_STREET_TYPES = wordSet(`
  avenue ave boulevard rue via calle camino avenida paseo chemin`);

/** Types followed by the road's own number: "State Route 9", "FM 45". */
export const ROUTE_TYPES = wordSet(`
  highway hwy route rte rt fm cr sr us interstate spur loop`);

export const COMPASS_POINTS = wordSet(`
  n s e w ne nw se sw north south east west northeast northwest southeast
  southwest`);

/** A full stop after these does not have to end the sentence. */
export const ABBREVIATIONS = wordSet(`
  n s e w ne nw se sw no so st rd ave av blvd ln dr ct pl sq ter hwy pkwy cres
  cir rte mt ft pt jr sr ste apt fl rm bldg co`);

export const UNIT_TYPES = wordSet(`
  suite ste unit apt apartment flat floor fl level room rm building bldg shop`);

/** Words of a sentence, which end a street or a town. */
export const SENTENCE_WORDS = wordSet(`
  a an the and or but if so as at by for from in into of off on onto to with
  without via near opposite behind beside next until till before after between
  is are was were be been has have had can could should would must do does don't
  i i'm i'll we we're we'll you you're you'll your our my me us it it's its they
  their he she his her this that these those there here which who when where what
  not any all each per only also just then now again about around please pls
  thanks thank thx regards cheers sincerely hi hello dear see call text reply
  bring ring ask use enter come arrive allow take get go let visit email contact
  tel ph phone fax ref reference order total code confirmation booking
  reservation appointment appt date time parking directions map questions note
  cancel confirm unsubscribe today tomorrow tonight yesterday am pm noon ok`);

/** What a number counts when it is no house number. */
export const COUNTED_THINGS = wordSet(`
  min mins minute minutes hr hrs hour hours day days night nights week weeks
  month months year years space hole course miles km metres meters yards ft feet blocks stops
  people persons person guest guests adult adults child children kids players
  passengers seat seats ticket tickets item items bags spaces spots rooms tables
  bed beds bedroom bedrooms car cars holes courses points lanes x pax percent
  dollars pounds o'clock uhr provider providers wheel star stars more other free`);

export const REGION = anyOf(`
  a[klrz] c[aot] d[ce] fl ga hi i[adln] k[sy] la m[adeinost] n[cdehjmvy] o[hkr]
  p[ar] ri s[cd] t[nx] ut v[at] w[aivy] ab bc mb n[blst] on pe qc sk yt nsw vic
  qld tas act sa alabama alaska arizona arkansas california colorado connecticut
  delaware florida georgia hawaii idaho illinois indiana iowa kansas kentucky
  louisiana maine maryland massachusetts michigan minnesota mississippi missouri
  montana nebraska nevada new_(?:hampshire|jersey|mexico|york|south_wales)
  (?:north|south)_(?:carolina|dakota) ohio oklahoma oregon pennsylvania
  rhode_island tennessee texas utah vermont virginia washington wisconsin wyoming
  ontario quebec alberta british_columbia queensland`);

/** Postcodes that nothing else looks like: British, Canadian and Irish. */
export const LETTERED_POSTCODE = anyOf(String.raw`
  [a-z]{1,2}\d[a-z\d]?_?\d(?!am|pm)[a-z]{2}
  [a-z]\d[a-z]_?\d[a-z]\d
  [a-z]\d\d_[a-z][a-z\d]\d[a-z\d]`);

export const VENUE_TYPES = wordSet(`
  airport terminal station hospital clinic surgery practice pharmacy dental
  medical health vet vets veterinary opticians centre center hall library museum
  gallery theatre theater cinema arena stadium park gardens zoo church cathedral
  temple mosque school college university academy campus hotel inn lodge resort
  restaurant cafe café bistro brasserie grill bar pub tavern kitchen bakery diner
  trattoria osteria pizzeria brewery winery salon spa barbers studio gym club
  pool rink market mall plaza square pier marina harbour harbor beach garage
  motors depot warehouse courthouse tower house farm street road avenue lane`);
