interface IllustrationPaths {
  /** Closed shapes, filled with the surface colour and outlined. */
  shapes?: string;
  /** Closed shapes, filled with the accent and outlined. */
  accents?: string;
  /** Open strokes, drawn last. */
  lines?: string;
}

function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Paths in a 180 × 130 view box whose floor is at y = 126. */
const illustrations = {
  desk: {
    shapes: 'M99 79H121V86H99Z',
    accents: 'M113 50L131 40L127 62Z',
    lines: 'M43 64V126M43 100H73V126M87 86H155M95 86V126M147 86V126M141 86V60L131 49',
  },
  seats: {
    shapes: 'M26 66H56V88H26ZM124 66H154V88H124Z',
    accents: 'M75 66H105V88H75Z',
    lines:
      'M26 88V126M56 88V126M22 102H60M75 88V126M105 88V126M71 102H109M124 88V126M154 88V126M120 102H158',
  },
  receipt: {
    shapes: 'M62 42H118V114L111 108L104 114L97 108L90 114L83 108L76 114L69 108L62 114Z',
    accents: createCirclePath(124, 106, 19),
    lines:
      'M73 58H107M73 71H107M73 84H93M117 97H131M117 103H131M120 97C129 97 129 109 118 109L127 116',
  },
  wallet: {
    shapes: 'M48 72H132V126H48ZM58 72L108 50L118 72Z',
    accents: 'M108 88H138V110H108Z',
    lines: 'M119 99H121M60 114H82',
  },
  search: {
    shapes: createCirclePath(84, 74, 28),
    accents: 'M108 106L116 98L138 118L130 126Z',
    lines: 'M104 94L112 102M67 74A17 17 0 0 1 84 57',
  },
  message: {
    shapes: 'M40 46H116V92H68L54 105V92H40Z',
    accents: 'M96 80H146V110H136V120L125 110H96Z',
    lines: 'M53 62H103M53 75H83M108 95H134',
  },
  bell: {
    shapes: 'M56 104C66 94 65 86 65 74A25 25 0 0 1 115 74C115 86 114 94 124 104Z',
    accents: 'M79 104A11 11 0 0 0 101 104Z',
    lines: 'M90 49V41M48 62Q45 72 48 82M132 62Q135 72 132 82',
  },
  people: {
    shapes: `M42 126V118A28 28 0 0 1 98 118V126Z${createCirclePath(70, 68, 15)}`,
    accents: `M104 126V120A20 20 0 0 1 144 120V126Z${createCirclePath(124, 82, 11)}`,
  },
  lock: {
    shapes: 'M58 78H122V126H58Z',
    accents: createCirclePath(90, 97, 8),
    lines: 'M71 78V64A19 19 0 0 1 109 64V78M90 105V114',
  },
  cloud: {
    shapes: 'M58 102A18 18 0 0 1 57 66A28 28 0 0 1 111 62A20 20 0 1 1 120 102Z',
    accents: 'M93 78L77 102H89L85 120L104 93H92Z',
  },
  check: { accents: createCirclePath(90, 82, 30), lines: 'M76 83L86 93L105 72' },
  chart: {
    shapes: 'M48 96H70V126H48ZM79 78H101V126H79Z',
    accents: 'M110 56H132V126H110Z',
  },
  clock: {
    shapes: createCirclePath(90, 80, 32),
    accents: 'M90 80V58A22 22 0 0 1 112 80Z',
    lines: 'M72 107L64 126M108 107L116 126M66 80H70M90 100V104',
  },
  spreadsheet: {
    shapes: 'M50 66H130V116H50Z',
    accents: 'M50 50H130V66H50Z',
    lines: 'M50 83H130M50 99H130M76 66V116M103 66V116',
  },
} satisfies Record<string, IllustrationPaths>;

export type IllustrationName = keyof typeof illustrations;

export function getIllustrationPaths(name: IllustrationName): IllustrationPaths {
  return illustrations[name];
}
