import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPaste } from '@fortawesome/free-solid-svg-icons/faPaste';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPersonRunning } from '@fortawesome/free-solid-svg-icons/faPersonRunning';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faSquareParking } from '@fortawesome/free-solid-svg-icons/faSquareParking';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

export const icons = {
  back: faChevronLeft,
  bell: faBell,
  bellOff: faBellSlash,
  calendar: faCalendarDay,
  car: faCar,
  warning: faTriangleExclamation,
  close: faXmark,
  clock: faClock,
  directions: faDiamondTurnRight,
  edit: faPen,
  flag: faFlagCheckered,
  forward: faChevronRight,
  history: faClockRotateLeft,
  locate: faLocationArrow,
  mug: faMugHot,
  parking: faSquareParking,
  paste: faPaste,
  pin: faLocationDot,
  plus: faPlus,
  repeat: faRotateRight,
  runner: faPersonRunning,
  search: faMagnifyingGlass,
  settings: faGear,
  check: faCheck,
  trash: faTrash,
  undo: faRotateLeft,
};

export type IconName = keyof typeof icons;
