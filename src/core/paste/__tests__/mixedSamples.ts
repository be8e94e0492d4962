import type { Sample } from './sample';

const LONG_MAIL = `Hello,

Thank you for booking with us on 2 June. Your spa day is on Wednesday 9 June 2027 at 10.45am.

Where to find us
Willow Spa, 7 Spring Gardens, Buxton SK17 6BJ

Good to know
The pool is open from 7am until 9pm every day. Lunch is served between 12 and 2pm. Live music on Fridays at 8pm.
Our summer menu launches on 21 June.

Cancellations made after 10.45am on 8 June are charged in full. If your booking is cancelled by us, we refund it.

Willow Spa Ltd. Registered office: 1 Crown Passage, London SW1Y 6PP`;

// prettier-ignore
export const MIXED_SAMPLES: Sample[] = [
  ['gb', LONG_MAIL, '7 Spring Gardens, Buxton SK17 6BJ', 'tomorrow 10:45'],
  ['us', 'Invitation: Roof estimate\nWednesday, June 9⋅3:00 – 4:00pm\nCentral Time - Chicago\n14 Gable Ct, Lisle, IL 60532\n10 minutes before', '14 Gable Ct, Lisle, IL 60532', 'tomorrow 15:00'],
  ['gb', 'Site walk\nScheduled: 9 Jun 2027 at 14:00 to 15:00, BST\nLocation: 80 Wharf Road, Leeds', '80 Wharf Road, Leeds', 'tomorrow 14:00'],
  ['us', '11:30am - 12:00pm, Wednesday, June 9, 2027\nEastern Time - US & Canada\n5 Pearl St, Albany, NY', '5 Pearl St, Albany, NY', null],
  ['us', 'Deliver to: 9 Home St, Alsip, IL\nChanged to store pickup at 4410 Cicero Ave, Alsip, IL 60803, today at 5:00 PM.', '4410 Cicero Ave, Alsip, IL 60803', 'today 17:00'],
  ['gb', 'The Occupier\n12 Larch Avenue\nDerby DE1 2AB\n\n4 June 2027\n\nYour hearing test is on 9 June 2027 at 9.20am at Park Clinic, 200 Uttoxeter Road, Derby DE22 3NE.', '200 Uttoxeter Road, Derby DE22 3NE', 'tomorrow 09:20'],
  ['us', 'We have your home address as 31 Elm St, Dixon. Your exam is tomorrow at 1 PM at 600 Clinic Dr, Dixon, IL.', '600 Clinic Dr, Dixon, IL', 'tomorrow 13:00'],
  ['au', 'Change of plan: not 2pm tomorrow, now 3:30pm tomorrow. 4 Bay St, Botany', '4 Bay St, Botany', 'tomorrow 15:30'],
  ['us', 'Rescheduled! Was: today 4:00 PM. Now: June 15, 4:00 PM. 3 Fox Run, Cary, IL', '3 Fox Run, Cary, IL', null],
  ['us', 'We need to move your 3pm tomorrow. Could you do Friday instead? 3 Fox Run, Cary, IL', '3 Fox Run, Cary, IL', null],
  ['gb', 'Sorry, we can\'t do tomorrow at 3pm. I will send new dates. 2 Hill Rise, Ware', '2 Hill Rise, Ware', null],
  ['gb', 'Your visit is now tomorrow at 5:10pm (was today at 4pm), 2 Hill Rise, Ware.', '2 Hill Rise, Ware', 'tomorrow 17:10'],
  ['us', 'Your waitlist spot will be released tomorrow at 5 PM. The workshop is June 26. 10 Art Ln, Batavia, IL', '10 Art Ln, Batavia, IL', null],
  ['us', 'Online check-in opens tomorrow at 9:00 AM for your June 10 appointment at 10 Art Ln, Batavia, IL.', '10 Art Ln, Batavia, IL', null],
  ['us', 'Your appointment is Friday at 2 PM. Questions? We are here today from 9 AM. 10 Art Ln, Batavia, IL', '10 Art Ln, Batavia, IL', null],
  ['us', 'Your card will be charged tomorrow at 9:00 AM. 10 Art Ln, Batavia, IL', '10 Art Ln, Batavia, IL', null],
  ['gb', 'We\'ll send a reminder tomorrow at 9am about your visit to 6 Bank Street, Alloa.', '6 Bank Street, Alloa', null],
  ['gb', 'Great to meet you today. Same again in a fortnight, 4pm, 6 Bank Street, Alloa.', '6 Bank Street, Alloa', null],
  ['gb', 'You booked this today.\nTime: 4pm\nDay: to be confirmed\n6 Bank Street, Alloa', '6 Bank Street, Alloa', null],
  ['us', 'Doors 7pm, show 8pm tonight. 1 Music Sq, Nashville', '1 Music Sq, Nashville', null],
  ['us', 'Drop off tomorrow at 8 AM, pick up at 5 PM. 45 Kennel Rd, Huntley, IL', '45 Kennel Rd, Huntley, IL', null],
  ['us', 'Start: 06/09/2027 2:00 PM\nEnd: 06/09/2027 3:00 PM\n45 Kennel Rd, Huntley, IL', '45 Kennel Rd, Huntley, IL', 'tomorrow 14:00'],
  ['us', 'On Mon, Jun 7, 2027 at 4:10 PM Front Desk wrote:\n> See you June 9 at 11 AM, 2 Plum St, Elgin.', '2 Plum St, Elgin', 'tomorrow 11:00'],
  ['gb', 'Half past 3 tomorrow afternoon suits us. 27 Rope Walk, Rye', '27 Rope Walk, Rye', 'tomorrow 15:30'],
  ['gb', 'Muster at 0900 hours on 9 June, 27 Rope Walk, Rye', '27 Rope Walk, Rye', 'tomorrow 09:00'],
  ['au', 'Shift starts 1430hrs today, 18 Cargo Dr Tullamarine VIC 3043', '18 Cargo Dr Tullamarine VIC 3043', 'today 14:30'],
  ['us', 'SEE U TOMORROW 1030AM 4 W 42ND ST NEW YORK NY', '4 W 42ND ST NEW YORK NY', 'tomorrow 10:30'],
  ['us', 'Dinner for 4 tomorrow at 7:30. 61 Vine St, Elgin', '61 Vine St, Elgin', 'tomorrow 19:30'],
  ['us', 'Your table is tomorrow at 9:30. 61 Vine St, Elgin', '61 Vine St, Elgin', null],
  ['ca', 'Rendez-vous le 2027-06-09 à 14h30, annulation avant 10h00.', null, null],
  ['us', 'Tomorrow at 2 PM in Room 4 with Dr Lane. Bring 2 forms of ID and park on level 3.', null, 'tomorrow 14:00'],
  ['gb', 'You have 2 tickets for the 10 mile road race tomorrow at 9am. There is a 20 space car park.', null, 'tomorrow 09:00'],
  ['us', 'Your 1 hour test drive is today at 4 PM. We have 3 all wheel drive models and a 4 lane track.', null, 'today 16:00'],
  ['us', 'Your order has 6 rocky road bars. Pickup is today at 4 PM at 9 Sugar St, Elgin.', '9 Sugar St, Elgin', 'today 16:00'],
  ['us', 'Pickup tomorrow at 10 AM at 120 Main St. Call 555-0100 with questions.', '120 Main St', 'tomorrow 10:00'],
  ['us', 'Meet at 120 Main St at 10 AM tomorrow', '120 Main St', 'tomorrow 10:00'],
  ['us', 'Tomorrow 4pm, 350 Fifth Avenue, 21st Floor, and ask for the lettings team', '350 Fifth Avenue, 21st Floor', 'tomorrow 16:00'],
  ['us', 'Tomorrow 4pm\n8800 Sepulveda\nLos Angeles, CA 90045\n310-555-0114', '8800 Sepulveda, Los Angeles, CA 90045', 'tomorrow 16:00'],
  ['gb', 'Tomorrow, 4pm: 14 Deansgate, Manchester M3 1RG', '14 Deansgate, Manchester M3 1RG', 'tomorrow 16:00'],
  ['au', 'Your appointment is tomorrow at 2:30pm. Please call us on 02 5550 1234 before 5pm today to change it. Shop 3, 17 The Esplanade, Cronulla', '17 The Esplanade, Cronulla', 'tomorrow 14:30'],
  ['us', 'Appointment: Jun 9 10:00 AM\nNext appointment: Jul 7 10:00 AM\n4 Ivy Ln, Elgin', '4 Ivy Ln, Elgin', null],
  ['us', 'Confirmed: tomorrow at 2:15 PM, 4 Ivy Ln, Elgin.', '4 Ivy Ln, Elgin', 'tomorrow 14:15'],
  ['gb', 'Payment received, thanks. Collection tomorrow 9.30-10.30, 15 Malt Street, Alton', '15 Malt Street, Alton', 'tomorrow 09:30'],
  ['us', 'We received your deposit and will see you tomorrow at 11 a.m. The office closes at 5 p.m. 4 Ivy Ln, Elgin', '4 Ivy Ln, Elgin', 'tomorrow 11:00'],
  ['gb', 'Tomorrow\'s class is off, sorry. Next one 16 June. Usual time 6pm, 15 Malt Street, Alton', '15 Malt Street, Alton', null],
  ['us', 'Your viewing is tomorrow at 5 PM. The open house on Saturday is 1-3 PM. 4 Ivy Ln, Elgin', '4 Ivy Ln, Elgin', null],
  ['gb', 'Hi, your results came in today. Please come in at 3pm on the 22nd. 15 Malt Street, Alton', '15 Malt Street, Alton', null],
  ['us', 'You are booked for today at 5:00 PM. Free cancellation until 3:00 PM. 4 Ivy Ln, Elgin', '4 Ivy Ln, Elgin', 'today 17:00'],
];
