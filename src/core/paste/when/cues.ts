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
    'previous(?:ly)? original(?:ly)? old former(?:ly)? was were instead_of rather_than',
  ),
  String.raw`\b${CHANGED}\b.{0,40}\bfrom:?\s?$`,
  String.raw`\bnot(?: at| on)? $`,
);
export const REPLACED_TRAIL = new RegExp(
  String.raw`^[^,;]{0,45}?\b(?:(?:has|have|had|is|was|needs to|has to)(?: now)?(?: been| be| being)? (?:${CHANGED}|no longer|not available|unavailable|full)|is now(?! (?:confirmed|booked|ready|scheduled)))\b`,
);
export const ANNOUNCES_CHANGE = new RegExp(`\\b(?:${CHANGED}|move|change)\\b`);

/** What follows these words is the booking, whatever came before them. */
export const TURN = new RegExp(
  String.raw`\b(?:but|now|new (?:time|date|appointment|slot)|see you|${CHANGED} (?:it |you )?(?:to|for|until)|(?:was|were) (?:successfully )?(?:booked|confirmed|made|scheduled) for|will be ready|(?:is|are) ready|ready (?:for|at|by|from)|(?:,|and|-) (?:your|you're|we'll|we have you)|(?:is|are) (?:booked|confirmed|scheduled|set)|(?:received|placed|paid|issued) for)\b`,
  'g',
);

const STAMP = anyWordOf(`
  sent received printed issued generated created placed ordered paid purchased
  posted submitted processed charged billed shipped dispatched signed dated as_of
  last_updated (?:booked|made|confirmed|reserved|updated)(?=(?:_on)?:_?$)
  (?:order|purchase|invoice|payment|transaction|issue|receipt)_(?:date|time)
  date_of_(?:birth|issue|purchase) dob born last_(?:visit|seen) missed arrived`);
const CUT_OFF = anyWordOf(`
  cancel[a-z]* refund[a-z]* reschedule amend changes deadline cut-?off expir[a-z]*
  valid rsvp respond reply (?:please|to|must|^)_?confirm(?=_by|_before|_(?:your|the|it)_[a-z]+_(?:by|before))
  let_us_know tell_us notify pay (?:payment|balance|deposit|forms?)_(?:is_|are_)?due
  (?:call|phone|ring|text|email|contact)(?:_us|_me|_you) (?:please|to|or|we'll|will)_(?:call|phone|ring)
  ^(?:call|phone|ring)(?=_) offer sale submit complete register order_by held hold
  fast fasting eat drink food latest`);
const OPENING_HOURS = anyWordOf(`
  (?<!\\d_|\\d-)hours (?<!doors_|gates_|check-in_)opens?(?!_(?:house|day|evening|mic|home|gym))
  opening_times close closes closed closing shuts? locked daily weekdays weekends
  every available_(?:from|until) happy_hour served last_(?:orders|entry|admission)`);
const ENDING = anyWordOf(`
  ends? ending finish(?:es|ed)? done_by over_by return(?:s|ed|ing)? back_(?:by|at) due_back
  check[-_]?out lands? landing (?:estimated|scheduled)_arrival eta`);
const LIMIT = String.raw`\b(?:until|till?|through|thru|before|after)(?: the)?\s$`;

/** The lead is about something other than being there. */
export const ASIDE_LEAD = either(STAMP, CUT_OFF, OPENING_HOURS, ENDING, LIMIT);
export const ASIDE_TRAIL = either(
  String.raw`^[^,]{0,20}\b(?:to (?:cancel|reschedule|confirm|avoid|change|keep)|for a (?:full )?refund)\b`,
  String.raw`^\W{0,3}(?:daily|weekdays|weekends|every|7 days|the (?:night|day|evening) before|${WEEKDAY} ?(?:-|to\b))`,
  String.raw`^ is the (?:deadline|cut-?off|last)`,
);
export const WEEKDAY_RANGE = new RegExp(
  String.raw`\b${WEEKDAY}(?: ?[-&] ?| (?:to|through|thru) )$`,
);

/** With no time beside it, "today" in these leads is only a figure of speech. */
export const PLEASANTRY = new RegExp(
  anyWordOf(
    'thanks? call(?:ing|ed)? book join visit_us speaking chatting talking',
  ),
);

/** One end of a journey or a hire, which is an aside when the other is given. */
export const FAR_END = new RegExp(
  anyWordOf('arriv(?:es|al|ing) arr drop[-_]?off'),
);
export const JOURNEY = new RegExp(
  anyWordOf('depart(?:s|ure|ing)? dep leaves flight train rental hire'),
);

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
  String.raw`(?<!\b(?:if|when|unless|once)\b[^.\n]{0,50})\b(?:has been|have been|was|is|is now|we've|we have|you've|you have)(?: successfully)? (?:cancell?ed|called off)\b`,
  String.raw`(?:^|\n)(?:subject: |status: )?(?:[a-z]+ ){0,2}cancell?ed(?: event)?(?:$|[\n:!.]| -)`,
  String.raw`\b(?:cancellation confirm|(?:had|have|need) to cancel your|postponed until further)`,
);
