import {createConfig} from '../support/createConfig';

const VIEWPORTS = [
  {width: 1280, height: 800},
  {width: 960, height: 600},
  {width: 800, height: 1280},
  {width: 390, height: 844},
  {width: 360, height: 720},
];

function createProject(viewport, locale) {
  return {
    name: `${viewport.width}x${viewport.height}-${locale.slice(0, 2)}`,
    use: {viewport, locale},
  };
}

function createLargeTextProject(viewport, locale) {
  const {name, use} = createProject(viewport, locale);
  return {
    name: `${name}-130`,
    // Chromium applies `text-size-adjust` only under mobile emulation.
    use: {...use, fontScale: 1.3, isMobile: true},
  };
}

export default createConfig({
  hasDemoData: true,
  timeout: 240_000,
  projects: [
    ...VIEWPORTS.flatMap(viewport =>
      ['zh-CN', 'en-US'].map(locale => createProject(viewport, locale)),
    ),
    createLargeTextProject({width: 1280, height: 800}, 'zh-CN'),
    createLargeTextProject({width: 390, height: 844}, 'en-US'),
  ],
});
