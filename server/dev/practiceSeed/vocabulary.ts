function splitList(text: string): string[] {
  return text.trim().split(/,\s+/);
}

export const NAME_STEMS = splitList(`
  Abbey, Acorn, Alder, Ashgrove, Aspen, Beacon, Beechwood, Birchfield, Bluebell, Bramble, Bridge,
  Brookside, Castle, Cedar, Chapel, Cherry Tree, Chestnut, Clocktower, Clover, Copper Beech,
  Cornmill, Courtyard, Crescent, Crossways, Dovecote, Eastgate, Elm House, Fairfield, Fernleigh,
  Fountain, Foxglove, Gables, Garden, Glebe, Granary, Greenbank, Hawthorn, Hazel, Heather,
  Heron, Highfield, Hillcrest, Holly House, Ivy House, Juniper, Kingfisher, Lantern, Larch, Laurel,
  Lavender, Lime Tree, Linden, Magnolia, Maltings, Manor, Maple, Meadow, Millbrook, Moorside,
  Mulberry, Nightingale, Northgate, Oakfield, Old Bank, Old Forge, Orchard, Park, Parkside,
  Pavilion, Primrose, Priory, Redwood, Riverside, Rosewood, Rowan, Silver Birch, Southgate,
  Springfield, St Anne's, St John's, St Mary's, Stonebridge, Sycamore, Tannery, Wellspring,
  Westgate, Wharfside, Willow, Windmill, Woodlands, Wren, Yew Tree
`);

export const SURNAMES = splitList(`
  Adeyemi, Ahmed, Ashworth, Bennett, Brennan, Campbell, Carter, Chowdhury, Davies, Doyle, Ellis,
  Fraser, Gill, Griffiths, Hale, Harper, Hughes, Kaur, Khan, Lambert, Marsh, McKenna, Mehta, Morgan,
  Nowak, Okafor, Patel, Pritchard, Reid, Shah, Sinclair, Thornton, Walsh, Whitaker, Wong
`);

export const NAME_SUFFIXES = splitList(`
  Dental Practice, Dental Practice, Dental Practice, Dental Care, Dental Care, Dental Surgery,
  Dental Clinic, Dental Centre, Dental Studio, Dental, Family Dentistry
`);

export const CHAIN_NAMES = splitList(`Brightwell Dental, Evergreen Smiles, Kindred Dental Care`);

export const STREETS = splitList(`
  Albert Road, Albion Street, Bank Street, Bridge Street, Broad Street, Castle Street, Chapel Lane,
  Church Road, Church Street, Commercial Street, George Street, Grange Road, Green Lane,
  High Street, King Street, Main Street, Manor Road, Market Place, Market Street, Mill Lane,
  New Road, North Street, Park Avenue, Park Road, Queen Street, Regent Street, School Lane,
  South Parade, Station Road, Union Street, Victoria Road, Wellington Street, West Street
`);

/** In the syntax of the overrides file's hours column. */
export const WEEKLY_HOURS = [
  "Mon-Fri 09:00-17:30",
  "Mon-Thu 08:30-17:30; Fri 08:30-16:00",
  "Mon-Fri 08:30-13:00, 14:00-17:30",
  "Mon-Thu 09:00-13:00, 14:00-18:00; Fri 09:00-13:00",
  "Mon-Fri 08:00-18:00; Sat 09:00-13:00",
  "Mon-Wed 09:00-17:00; Thu 09:00-19:30; Fri 08:00-15:00; Sat 09:00-14:00",
  "Mon-Fri 08:00-20:00; Sat 09:00-17:00; Sun 10:00-16:00",
];
