// An episode is [title, duration in minutes], newest first.

export const SHOWS = [
  {
    slug: 'long-ago-today',
    title: 'Long Ago Today',
    author: 'Harbour Street Audio',
    category: 'History',
    description:
      'One ordinary day from the past, told through the letters and diaries of the people who lived it. No kings, no battles, and a new day every week.',
    chapterFormat: 'json',
    transcriptFormat: 'vtt',
    chapterTitles: [
      'A cold morning',
      'The ice road',
      'What the diaries say',
      'Afterwards',
    ],
    episodes: [
      ['The night the harbour froze', 47],
      ['A postman, a bicycle and forty miles of fog', 52],
      ['Sugar for the winter', 39],
      ['The clock that ran backwards', 44],
      ['Washing day, 1887', 36],
      ['The last ferry across the estuary', 49],
      ['A schoolroom without a stove', 41],
      ['When the circus missed its train', 55],
      ['Eleven days that never happened', 43],
      ['The first streetlight in town', 38],
    ],
  },
  {
    slug: 'small-kitchens',
    title: 'Small Kitchens',
    author: 'Two Burners',
    category: 'Food',
    description:
      'Good dinners from one pan, two burners and no counter space. Each episode takes a single ingredient seriously.',
    chapterFormat: 'podlove',
    transcriptFormat: 'srt',
    episodes: [
      ['Everything about onions', 38],
      ['Rice, three ways', 33],
      ['The case for tinned fish', 29],
      ['What to do with half a cabbage', 35],
      ['Bread without an oven', 42],
      ['One knife is enough', 27],
    ],
  },
  {
    slug: 'night-shift',
    title: 'Night Shift',
    author: 'After Hours Radio',
    category: 'Society & Culture',
    description:
      'Conversations with the people who work while everyone else sleeps, recorded on the job between midnight and dawn.',
    transcriptFormat: 'json',
    episodes: [
      ['Lighthouse keepers', 31],
      ['The bakery at four', 28],
      ['Signals on the sleeper line', 34],
      ['A quiet ward', 40],
      ['Gritting the mountain pass', 26],
      ['Flowers by first light', 30],
    ],
  },
  {
    slug: 'field-notes',
    title: 'Field Notes',
    author: 'Open Gate',
    category: 'Nature',
    description:
      'A slow walk through one small patch of countryside, and the natural history underfoot.',
    pageSize: 5,
    episodes: [
      ['Why hedges matter', 29],
      ['A year in one pond', 34],
      ['Moss, up close', 25],
      ['The owls in the old barn', 31],
      ['What the river leaves behind', 37],
      ['Counting butterflies', 28],
      ['An oak and its lodgers', 33],
      ['Tracks in the snow', 24],
      ['The dawn chorus, bird by bird', 45],
      ['Nettles deserve better', 27],
      ['Life on a dry-stone wall', 30],
      ['The first swift', 22],
    ],
  },
  {
    slug: 'the-ledger',
    title: 'The Ledger',
    author: 'Carry the One',
    category: 'Business',
    description:
      'We pick one everyday price and follow the money until it adds up.',
    hasTrackingRedirect: true,
    episodes: [
      ['Who pays for free delivery?', 47],
      ['The real cost of a cup of coffee', 41],
      ['Why printers are cheap & ink isn’t', 36],
      ['A short history of the price tag', 44],
      ['Gift cards nobody spends', 32],
      ['How a bus fare is set', 39],
    ],
  },
  {
    slug: 'deep-water',
    title: 'Deep Water',
    author: 'Sounding Line',
    category: 'Science',
    description:
      'Long dives into the least explored place on Earth, with the crews and instruments that go there.',
    chapterFormat: 'json',
    episodes: [
      ['Eleven kilometres down', 64],
      ['Animals that make their own light', 58],
      ['The cables under the sea', 71],
      ['What happens when a whale falls', 55],
      ['Mapping with sound', 62],
      ['The slowest current', 49],
    ],
  },
  {
    slug: 'plain-maths',
    title: 'Plain Maths',
    author: 'Chalk Dust',
    category: 'Education',
    description:
      'One idea from mathematics each week, with no blackboard and no homework.',
    episodes: [
      ['The trouble with averages', 43],
      ['Why the other queue moves faster', 31],
      ['How big is infinity?', 46],
      ['Twenty-three people and a birthday', 28],
      ['Four colours are enough', 37],
      ['Zero', 35],
    ],
  },
  {
    slug: 'second-half',
    title: 'Second Half',
    author: 'Touchline',
    category: 'Sports',
    description:
      'Stories from the lower leagues, where the goalkeeper also drives the bus.',
    episodes: [
      ['Extra time', 56],
      ['The pitch that slopes', 48],
      ['Nil–nil, and unforgettable', 51],
      ['A cup run on a shoestring', 63],
      ['Who would be a referee?', 45],
      ['Rain stopped play', 40],
    ],
  },
  {
    slug: 'paper-boats',
    title: 'Paper Boats',
    author: 'Folded Press',
    category: 'Fiction',
    description:
      'Short stories, read slowly. Each one lasts about as long as a bath.',
    episodes: [
      ['Letters never sent', 22],
      ['The house with two front doors', 19],
      ['Lost property', 24],
      ['A map of the attic', 17],
      ['The umbrella library', 21],
      ['Low tide', 18],
    ],
  },
  {
    slug: 'back-room',
    title: 'The Back Room',
    author: 'Harbour Street Audio',
    category: 'History',
    description:
      'Extra episodes for supporters of Long Ago Today: the documents that did not fit, and how we found them.',
    access: 'password',
    episodes: [
      ['The harbour master’s missing page', 26],
      ['Reading old handwriting', 31],
      ['Your questions, answered', 44],
    ],
  },
  {
    slug: 'liner-notes',
    title: 'Liner Notes',
    author: 'B-Side Club',
    category: 'Music',
    description:
      'The members’ edition: how a record gets made, one sound at a time.',
    access: 'token',
    episodes: [
      ['The echo in the stairwell', 34],
      ['Tuning a room', 29],
      ['Why songs fade out', 38],
    ],
  },
  {
    slug: 'old-city',
    title:
      'حكايات المدينة القديمة: رحلة أسبوعية طويلة بين الأسواق والأزقة والبيوت التي لا تنام',
    author: 'إذاعة الحارة للحكايات والتاريخ الشفوي والذاكرة الشعبية',
    category: 'Places & Travel',
    language: 'ar',
    description:
      'جولة صوتية في أحياء المدينة القديمة، نسمع فيها أصوات الأسواق وحكايات الحرف التي توارثتها الأجيال.',
    episodes: [
      [
        'الحلقة الرابعة: كيف بقي سوق النحاسين مفتوحًا ثلاثمئة عام رغم الحرائق والفيضانات وتغيّر طرق التجارة بين الشرق والغرب',
        58,
      ],
      [
        'الحلقة الثالثة: المخبز الذي يوقظ الحي كله قبل الفجر، وأسرار الخميرة التي لم تنقطع منذ أربعة أجيال',
        46,
      ],
      ['الحلقة الثانية: سبعة أبواب وسور واحد', 39],
      ['الحلقة الأولى: الماء', 33],
    ],
  },
  {
    slug: 'daily-tide',
    title: 'The Daily Tide',
    author: 'Coastal Service',
    category: 'News',
    description:
      'Weather, water and harbour news in ten minutes, every day for more than ten years.',
    intervalDays: 1,
    episodes: createDailyEpisodes(4000),
  },
];

function createDailyEpisodes(episodeCount) {
  const conditions = [
    'Fog',
    'Calm water',
    'A spring tide',
    'Gales',
    'Light rain',
    'Clear skies',
    'A long swell',
  ];
  const locations = [
    'at the north pier',
    'over the sandbanks',
    'in the estuary',
    'off the headland',
    'along the sea wall',
  ];
  return Array.from({ length: episodeCount }, (_, index) => [
    `No. ${episodeCount - index}: ${conditions[index % conditions.length]} ${locations[index % locations.length]}`,
    8 + (index % 5),
  ]);
}
