/** Width and height of every image, in pixels. */
export const ICON_SIZE = 1024;

interface IconImage {
  fileName: string;
  svg: string;
}

const DEFINITIONS = `
  <linearGradient id="accent" gradientUnits="userSpaceOnUse" x1="250" y1="240" x2="460" y2="780">
    <stop offset="0" stop-color="#5EEAD4" />
    <stop offset="0.55" stop-color="#14B8A6" />
    <stop offset="1" stop-color="#0FA394" />
  </linearGradient>
  <radialGradient id="glow" cx="0.5" cy="0.44" r="0.66">
    <stop offset="0" stop-color="#114044" />
    <stop offset="0.55" stop-color="#0D2A32" />
    <stop offset="1" stop-color="#0B1A1F" />
  </radialGradient>`;

const BACKGROUND = '<rect width="1024" height="1024" fill="url(#glow)" />';

/** Draws a microphone followed by an equals sign, scaled about the centre of the image. */
function drawLogo(microphonePaint: string, equalsPaint: string, scale: number): string {
  return `
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)" stroke-linecap="round">
      <rect x="256" y="236" width="200" height="358" rx="100" fill="${microphonePaint}" />
      <path d="M182 494a174 174 0 0 0 348 0M356 668V768"
        fill="none" stroke="${microphonePaint}" stroke-width="58" />
      <path d="M660 436H828M660 564H828" stroke="${equalsPaint}" stroke-width="68" />
    </g>`;
}

function drawColorLogo(scale: number): string {
  return drawLogo('url(#accent)', '#E6FAF6', scale);
}

function createImage(fileName: string, content: string): IconImage {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${ICON_SIZE} ${ICON_SIZE}">
      <defs>${DEFINITIONS}</defs>${content}
    </svg>`;
  return { fileName, svg };
}

// Android shows the central 72 of 108 dp, so this scale matches the proportions of the iOS icon.
const ADAPTIVE_SCALE = 0.64;

export const ICON_IMAGES: readonly IconImage[] = [
  createImage('icon.png', BACKGROUND + drawColorLogo(1)),
  createImage('adaptive-icon-background.png', BACKGROUND),
  createImage('adaptive-icon-foreground.png', drawColorLogo(ADAPTIVE_SCALE)),
  createImage('adaptive-icon-monochrome.png', drawLogo('#FFFFFF', '#FFFFFF', ADAPTIVE_SCALE)),
  createImage('splash-icon.png', drawColorLogo(1.3)),
];
