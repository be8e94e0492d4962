import { WEEKDAY } from '../text/calendarWords';
import { anyOf, anyWordOf, either } from '../text/patterns';

// A lead is the wording before a date or time, and a trail the wording after.

const CHANGED = anyOf(`
  moved moving changed re-?scheduled rearranged rebooked postponed pushed(?:_back)?
  brought_forward delayed bumped switched shifted updated`);

/** The lead dates the message itself. */
export const SENT_LEAD = either(
  String.raw`^\W*${anyOf('sent received delivered read posted printed generated')}(?: on| at| date)?\W*$`,
  String.raw`\b(?:message|e-?mail|reminder|text) (?:was )?sent\b`,
);
export const SENT_TRAIL = /^[^\n]{0,60}\bwrote:|^\] [^\n:]{1,30}:/;
export const MAIL_HEADER = /(?:^|\n)(?:subject: |(?:from|to|cc): [^\n]*@)/;

/** The lead gives a time that no longer holds. */
export const REPLACED_LEAD = either(
  anyWordOf(
    'previous(?:ly)? original(?:ly)? old(?=:|_(?:time|date|slot|app|book|res)) former(?:ly)? was were had_you instead_of rather_than',
  ),
  String.raw`\b${CHANGED}\b.{0,40}\bfrom:?\s?$`,
  String.raw`\bnot(?: at| on)? $`,
  anyWordOf(`
    (?<!if_you_)(?:can'?t|cannot|won't|couldn't|unable_to|not_able_to)_(?:do|make|fit|see|offer|be)
    (?:need|have|has|had)_to_(?:move|change|postpone|rearrange) no_longer
    no_(?:availability|slots|space|tables|appointments|class) fully_booked`),
);
export const REPLACED_TRAIL = new RegExp(
  String.raw`^[^,;]{0,45}?\b(?:(?:has|have|had|is|was|needs to|has to)(?: now)?(?: been| be| being)? (?:${CHANGED}|no longer|not available|unavailable|full|off|taken|not (?:going|happening|possible))|is now(?! (?:confirmed|booked|ready|scheduled)))\b`,
);
export const ANNOUNCES_CHANGE = new RegExp(`\\b(?:${CHANGED}|move|change)\\b`);

const SENDER_PREFIX = String.raw`(?<!cancel[a-z]*|policy|hours|times|deadline|refunds?|changes): (?=your|the|we|you|hi)`;

/** What follows these words is the booking, whatever came before them. */
export const TURN = new RegExp(
  `${anyWordOf(`
    but now new_(?:time|date|appointment|slot) (?:see|expecting)_you we_have_you
    ${CHANGED}_(?:it_|you_)?(?:to|for|until) (?:received|placed|paid|issued)_for
    (?:was|were)_(?:successfully_)?(?:booked|confirmed|made|scheduled)_for
    (?:is|are|will_be)_(?:ready|waiting|booked|confirmed|scheduled|set)
    ready_(?:for|at|by|from)`)}|(?:,|\\band|-) (?:your|you're|we'll)\\b|${SENDER_PREFIX}`,
  'g',
);

const STAMP = anyWordOf(`
  sent received printed issued generated created placed ordered paid purchased
  posted submitted processed charged billed shipped dispatched dated as_of
  
  (?:order|purchase|invoice|payment|transaction|issue|receipt)_(?:date|time)
  date_of_(?:birth|issue|purchase) dob born arrived`);
const ERRAND = anyWordOf(`
  (?:call|phone|ring|text|email|contact)_(?:us|me|you) ^(?:call|phone|ring)(?=_)
  (?:please|to|or|we'll|will)_(?:call|phone|ring|send|text|email) offer sale held
  hold fast fasting eat drink take_(?:your|the)_(?:first|last|tablets?|dose)`);
const ENDING = anyWordOf(`
  duration length running_time allow(?=_$) lasts takes(?=_$) ends? ending finish(?:es|ed)? return(?:s|ed|ing)? back_(?:by|at) due_back
  check(?:ing)?[-_]?out lands? landing eta (?:flight|train|bus|coach|ferry).{0,30}_arriv[a-z]+`);
const CUT_OFF = anyWordOf(`
  cancel[a-z]* refund[a-z]* reschedule amend changes deadline cut-?off expir[a-z]*
  valid rsvp latest last_(?:chance|day|time|date|visit|seen|orders|entry|admission)
  missed (?:payment|balance|deposit|fees?|forms?|bill|invoice|rent)_(?:[^_]+_){0,3}due`);
const LIMIT = String.raw`\b(?:until|till?|through|thru|before|after)(?: the)? $`;

/** The lead is about something other than being there. */
export const ASIDE_LEAD = either(STAMP, ERRAND, ENDING);
/** As `ASIDE_LEAD`, even when it goes on to name the booking. */
export const CUT_OFF_LEAD = either(CUT_OFF, LIMIT);
/** "We sent the forms for your visit on": the time is the visit's. */
export const NAMES_BOOKING = new RegExp(
  `${anyWordOf(`
    appointment appt visit booking reservation session class lesson consultation
    meeting interview table pick[-_]?up collection`)}(?: (?:is|on|for|at|time)|:)* $`,
);
export const OPENING_HOURS = new RegExp(
  anyWordOf(`
    (?<!\\d_|\\d-)hours opening_times close closes closed closing shuts? locked
    (?<!doors_|gates_|check-in_)opens?(?!_(?:house|day|evening|mic|home|gym))
    daily weekdays weekends every happy_hour served staffed (?:lines|available|free)_from`),
);
/** A time given with "by" is the booking only if it is for being there. */
export const DUE_BY = /\b(?:by|no later than)\s(?:$|\d|noon|mid)/;
export const BEING_THERE = new RegExp(
  anyWordOf(`
    arriv[a-z]* be_(?:here|there|at|in|seated) get_(?:here|there|to) pick(?:ed|up)?
    collect[a-z]* ready check(?:ed)?[-_]?in come report meet bring drop stop swing pop`),
);
export const ASIDE_TRAIL = either(
  String.raw`^[^,]{0,20}\b(?:to (?:cancel|reschedule|confirm|avoid|change|keep)|for a (?:full )?refund)\b`,
  String.raw`^\W{0,3}(?:closed|daily|weekdays|weekends|every|7 days|the (?:night|day|evening) before|${WEEKDAY} ?(?:-|to\b))`,
  String.raw`^ is the (?:deadline|cut-?off|last)`,
);
export const WEEKDAY_RANGE = new RegExp(
  String.raw`\b${WEEKDAY}(?: ?[-&] ?| (?:to|through|thru) )$`,
);

/** With no time beside it, "today" in these leads is only a figure of speech. */
export const PLEASANTRY = new RegExp(
  anyWordOf(`
    thanks? call(?:ing|ed)? book join visit_us speaking chatting talking reply
    confirm(?=_$) pay(?=_$) order(?=_$)`),
);

/** Once a journey or a hire has started, its other end is an aside. */
export const NEAR_END = new RegExp(
  anyWordOf('depart(?:s|ure|ing)? dep leaves pick[-_]?up collect(?:ion)?'),
);
export const FAR_END = new RegExp(
  anyWordOf('arriv(?:es|ing) arrival(?!_time) arr drop[-_]?off'),
);

/** "Confirmed: 9am" is a stamp if that is past, and otherwise the booking. */
export const MAY_BE_STAMP =
  /\b(?:booked|made|confirmed|reserved|updated|date|time)(?: on| at)?:? $/;

/** "Today" lends itself to a time elsewhere only if it is said to be the day. */
export const STATES_THE_DAY = new RegExp(
  `(?:\\b${anyOf(`
    is are for ready see_you (?:collect|pick)[a-z_]{0,12}
    (?:an?|your)_(?:[a-z]+_)?(?:appointment|appt|reservation|session|class|lesson)`)}|:) (?:later )?$`,
);
export const CONFIRMS_THE_DAY =
  /^(?: is|'s) (?:the (?:big )?day|confirmed|booked|your)\b/;

/** The wording is about turning up. */
export const ATTENDANCE = new RegExp(
  anyWordOf(`
    appointment appt booking booked reservation reserved confirmed scheduled visit
    session class lesson table tickets? seats tour show event meeting meet
    interview pick(?:ing)?[-_]?up pick_[a-z]+_up collect(?:ion|ing)? drop[-_]?off
    ready arriv[a-z]* check[-_]?in doors gates be_(?:here|there|at) come get_(?:here|there)
    report board(?:s|ing)? depart[a-z]* leaves starts? begins? kick[-_]?off see_you
    when date time slot`),
);

export const CALLED_OFF = either(
  String.raw`\b(?:cancell?ed|called off)\b(?<=\b(?:has been|have been|was|is|now|we've|you've|have)(?: successfully)? [a-z ]{8,10})(?<!\b(?:if|when|unless|once)\b[^.\n]{0,70})`,
  String.raw`(?:^|\n)(?:subject: |status: )?(?:[a-z]+ ){0,2}cancell?ed(?: event)?(?:$|[\n:!.]| -)`,
  String.raw`\b(?:cancellation confirm|(?:had|have|need) to cancel your|postponed until further)`,
);
