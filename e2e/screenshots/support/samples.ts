// What the scenarios type and save. `amount` is in naira, as pressed on the keypad.

export const TYPICAL_SAMPLE = {
  shopName: 'Ngozi Provisions',
  customerName: 'Tunde Bakare',
  item: 'Half bag of rice',
  amount: '45000',
};

export const LARGEST_SAMPLE = {
  shopName: 'Ìyá Olúwadámilọ́lá Provisions and General Merchandise',
  customerName: 'Hajiya Olúwafúnmiláyọ̀ Abdulrahman-Ɗanƙwambo',
  item: 'Trailer load of long grain parboiled rice from Kano',
  amount: '100000000',
};
