import { anyOf } from './patterns';

export const MONTH = anyOf(`
  jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)?
  sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?`);

export const WEEKDAY = anyOf(`
  sun(?:day)? mon(?:day)? tue(?:s|sday)? wed(?:s|nesday)? thu(?:r|rs|rsday)?
  fri(?:day)? sat(?:urday)?`);

const MONTH_STEMS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const WEEKDAY_STEMS = 'sun mon tue wed thu fri sat'.split(' ');

/** January is 1. */
export const monthNumber = (name: string) =>
  MONTH_STEMS.indexOf(name.slice(0, 3)) + 1;

/** Sunday is 0. */
export const weekdayNumber = (name: string) =>
  WEEKDAY_STEMS.indexOf(name.slice(0, 3));
