import { en } from './en';
import type { Vocabulary } from './types';

/** Only what Pidgin adds to English, because every note is read with all five vocabularies. */
export const pcm: Vocabulary = {
  roles: {
    sell: `money wey enter, supply, i get`,
    take: `kolet, chop, drink finish`,
    give: `i borrow|lend`,
    pay: `don balance|complete, finish pay, come balance, finish to pay`,
    bring: `drop`,
    repay: `pay finish, don balance me`,
    owe: `hold my money`,
    spend: `money wey comot, dash, i chop|enter|repair|fix|service|load|recharge|contribute|fuel`,
    unpaid: `go come? pay|balance|bring|send|transfer|settle|give me?,
      neva|never|no|nor gree? pay|balance|settle|give|bring me?, money never enter|complete|come`,
    onCredit: `for|na credit`,
    debt: `wey e|she|he|im|dem|i dey? owe me?, wey remain, remaining money, i borrow|lend,
      money remain`,
    remainder: `e? still? remain, inside`,
    thirdPerson: `e, im, dem`,
    anonymous: `one? pesin|kostoma|custoama`,
    honorific: `broda, sista, anty, master`,
    unit: `rubber, module`,
    each: `one one, for one, one na`,
    money: `moni`,
    modifier: `don, done, dey, de, come, kon, jus, sef, take am, tomoro, talk say`,
    stopWord: `na, wey, am, di, dis, dat, o, oo, ooo, abeg, sha, small, finish, go, use, wetin, be,
      una, hand`,
  },
  categories: {
    stock: `market goods`,
    transport: `barrow|wheelbarrow boy|man|pusher, motor, moto, alabaru, load money`,
    market_levy: `agbero, area boy|boys, tout, touts`,
    power_fuel: `for light`,
    wages: `boy boy`,
    food: `chop money`,
    home: `house|soup money`,
    savings: `akawo`,
  },
  paymentMethods: { transfer: `do|na transfer` },
  numbers: en.numbers,
};
