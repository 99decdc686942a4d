// By category, then by drawing: the title, the price in good condition and a few words.
const BY_CATEGORY = {
  appliance: {
    fridge: ['Double-door fridge, 253 L', 11_000, 'Frost-free, with its stabiliser.'],
    washingMachine: ['Front-load washing machine', 12_500, '6.5 kg, just serviced.'],
    microwave: ['Convection microwave, 23 L', 4800, 'It bakes and grills too.'],
    airCooler: ['एयर कूलर, 40 लीटर', 3500, 'इसी गर्मी में नए पैड लगवाए हैं।'],
    mixer: ['Mixer grinder, 750 W', 1600, 'With all three jars.'],
  },
  furniture: {
    sofa: ['Three-seater fabric sofa', 13_000, 'The covers come off for washing.'],
    bed: ['Queen bed with mattress', 14_500, 'It comes apart to fit in a lift.'],
    desk: ['Study table with drawers', 3200, 'Room for a laptop and a monitor.'],
    officeChair: ['Office chair with armrests', 2800, 'The height and the tilt adjust.'],
    wardrobe: ['Wooden wardrobe', 8500, 'With a hanging rail and a drawer that locks.'],
    bookshelf: ['Tall bookshelf', 2600, 'The books are not included.'],
    diningTable: ['Sheesham dining table and chairs', 12_000, 'Polished last Diwali.'],
  },
  electronics: {
    television: ['43-inch smart TV', 15_000, 'With the remote and a wall mount.'],
    laptop: ['14-inch laptop, 16 GB', 28_000, 'The battery lasts about five hours.'],
    phone: ['Android phone, 128 GB', 9000, 'With the bill, the box and a charger.'],
    speaker: ['Bluetooth speaker', 1800, 'Loud enough for a terrace.'],
  },
  household: {
    cooker: ['Pressure cooker, 5 L', 800, 'Works on gas and induction.'],
    lamp: ['Bedside lamp', 600, 'With a warm LED bulb.'],
    dinnerSet: ['Dinner set for six', 1400, 'A wedding gift, with no piece missing.'],
    bicycle: ['City bicycle', 4500, 'New tyres, and a lock.'],
  },
};

export const GOODS = Object.entries(BY_CATEGORY).flatMap(([category, things]) =>
  Object.entries(things).map(([thing, [title, price, about]]) => ({
    thing,
    category,
    title,
    price,
    about,
  })),
);
