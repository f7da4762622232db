// Each of these runs inside the page, so it can use nothing from outside its own body.

/** Resolves once the pictures have loaded and the page has stopped changing, or has never stopped. */
export async function comeToRest() {
  const [STILL_FRAMES, MOST_FRAMES] = [6, 180];
  let still = 0;
  const observer = new MutationObserver(() => (still = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; frame < MOST_FRAMES && still < STILL_FRAMES; frame += 1) {
    await new Promise(requestAnimationFrame);
    const pendingImages = [...document.images].filter(({ complete }) => !complete);
    // A lazy image outside the viewport would never complete.
    for (const image of pendingImages) image.loading = 'eager';
    still = pendingImages.length ? 0 : still + 1;
  }
  observer.disconnect();
}

/** Gives whether anything had further to scroll. */
export function scrollToEnd() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (div) => div.scrollHeight > div.clientHeight && getComputedStyle(div).overflowY === 'auto',
  );
  for (const scroller of scrollers) {
    scroller.dataset.was = scroller.scrollTop;
    scroller.scrollTop = scroller.scrollHeight;
  }
  return scrollers.length > 0;
}

export function scrollBack() {
  for (const scroller of document.querySelectorAll('[data-was]')) {
    scroller.scrollTop = Number(scroller.dataset.was);
    delete scroller.dataset.was;
  }
}

/** The markup of whatever can be pressed or typed in, but lacks a role or a name. */
export function namelessControls() {
  const NATIVE = 'a[href], button, input, textarea';
  const isControl = (node) => node.matches(NATIVE) || getComputedStyle(node).cursor === 'pointer';
  const hasRole = (node) => node.matches(`${NATIVE}, [role]`);
  // An icon is a private-use character, which names nothing.
  const hasName = (node) => /[\p{L}\p{N}]/u.test(node.ariaLabel ?? node.textContent);
  return [...document.querySelectorAll(`:is(${NATIVE}, [tabindex]):not([aria-hidden="true"] *)`)]
    .filter((node) => isControl(node) && !node.ariaHidden && !(hasRole(node) && hasName(node)))
    .map((node) => node.outerHTML.slice(0, 200));
}

/** Makes every read but the profile's hang, or with `fails` fail. It must run before the app does. */
export function withholdData({ fails, timeoutMs }) {
  // Drops timers of `timeoutMs`, so that the request timeout never turns a skeleton into an error.
  const { setTimeout } = globalThis;
  globalThis.setTimeout = (run, wait, ...args) =>
    wait !== timeoutMs && setTimeout(run, wait, ...args);

  const SPARED = ['clock', 'connection', 'photos', 'profile', 'realClock', 'session'];
  const failure = Object.assign(new Error('Withheld'), { code: 'unavailable' });
  const request = () => new Promise((_, reject) => fails && reject(failure));
  const watch = () => (_, onError) => {
    request().catch(onError);
    return () => {};
  };
  Object.defineProperty(globalThis, 'katori', {
    configurable: true,
    set(katori) {
      for (const [resource, api] of Object.entries(katori.apis)) {
        if (SPARED.includes(resource)) continue;
        for (const name in api) api[name] = name.startsWith('watch') ? watch : request;
      }
      Object.defineProperty(globalThis, 'katori', { value: katori });
    },
  });
}

/** Does what a phone set to 200% text does. It too must run before the app. */
export function doubleText() {
  Object.defineProperty(globalThis, 'katori', {
    configurable: true,
    set(katori) {
      katori.PixelRatio.getFontScale = () => 2;
      Object.defineProperty(globalThis, 'katori', { value: katori });
    },
  });
  const sheet = new CSSStyleSheet();
  sheet.insertRule(
    '[data-doubled] { font-size: var(--size) !important; line-height: var(--line) !important }',
  );
  document.adoptedStyleSheets.push(sheet);

  // The web drops a text's limits on the way to the DOM, so they are read from its component.
  function scaleOf(node) {
    let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
    for (let up = 0; fiber && up < 5; up += 1, fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return 2;
  }

  function enlarge() {
    const texts = ':is([dir="auto"], [dir="auto"] span, input, textarea):not([data-doubled])';
    const sizes = [...document.querySelectorAll(texts)].map((node) => {
      const { fontSize, lineHeight } = getComputedStyle(node);
      return { node, fontSize, lineHeight, scale: scaleOf(node) };
    });
    for (const { node, fontSize, lineHeight, scale } of sizes) {
      const scaled = (length) => (length === 'normal' ? length : `calc(${length} * ${scale})`);
      node.style.setProperty('--size', scaled(fontSize));
      node.style.setProperty('--line', scaled(lineHeight));
      node.dataset.doubled = '';
    }
  }
  new MutationObserver(enlarge).observe(document, { subtree: true, childList: true });
}
