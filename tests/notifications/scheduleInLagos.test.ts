import { testScheduleProperties } from './scheduleProperties';
import { NOW, parseLocalTime } from '../helpers/time';

testScheduleProperties([NOW, parseLocalTime('2027-12-31 00:00')]);
