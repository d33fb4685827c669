export { makeGif } from './gif.ts';
export { H264_OPTIONS, makeVideo, getVideoSize } from './mp4.ts';
export { renderTurn } from './turn.ts';
