import type { Manifest } from '@lotlap/domain/manifest';
import { createDrawer } from './controls/drawer.ts';
import { fullScreenButton } from './controls/full-screen.ts';
import { createViewSwitch } from './controls/view-switch.ts';
import { zoomButtons } from './controls/zoom-buttons.ts';
import { element } from './dom.ts';
import { offerFirstTurn } from './first-turn.ts';
import { createHint } from './hint.ts';
import { addHotspots } from './hotspots/index.ts';
import { SpinView } from './spin/spin-view.ts';
import { connectInput } from './stage/input.ts';
import { Stage } from './stage/stage.ts';
import './styles/index.css';

// The server's page already holds the first picture, the title and the vehicle's facts.
const part = <Part extends HTMLElement>(selector: string) => document.querySelector<Part>(selector)!;
const { url, spin, panorama, hotspots }: Manifest = JSON.parse(part('#manifest').textContent);
const tour = part('.tour');

const exterior = new SpinView(spin, part('.poster'), () => stage.redraw());
const stage = new Stage(part('.stage'), exterior);
const say = createHint(stage.root);
stage.on('touch', () => say(''));
connectInput(stage, say);

const { control: viewSwitch, reveal } = createViewSwitch(stage, panorama, say);
const drawer = createDrawer(part('.details'), stage, hotspots.length);
stage.root.after(
  element(
    'div',
    { class: 'controls' },
    drawer,
    viewSwitch,
    zoomButtons(stage),
    fullScreenButton(tour, url, say),
  ),
);
part('.facts').before(...addHotspots(hotspots, { tour, stage, reveal }));

tour.classList.add('live');
void offerFirstTurn(stage, exterior, say);
