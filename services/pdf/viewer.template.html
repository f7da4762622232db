<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'"
    />
    <title>PDF</title>
    <style>
      body {
        box-sizing: border-box;
        margin: 0;
        padding: 6px 16px 4px;
        -webkit-tap-highlight-color: transparent;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 12px;
        border-radius: 12px;
        background: #ffffff;
        box-shadow:
          0 0 0 1px rgba(12, 35, 64, 0.1),
          0 4px 14px rgba(12, 35, 64, 0.1);
        cursor: zoom-in;
      }
      .zoomed {
        width: 220%;
      }
      .zoomed canvas {
        cursor: zoom-out;
      }
    </style>
  </head>
  <body>
    <!-- pdf.js -->
    <script>
      // Pixels per point: sharp when zoomed in, and well inside a phone's limit on canvases.
      const SCALE = 3;

      function toggleZoom({ target, pageX, pageY, clientX, clientY }) {
        const before = target.clientWidth;
        document.body.classList.toggle('zoomed');
        const growth = target.clientWidth / before;
        scrollTo(pageX * growth - clientX, pageY * growth - clientY);
      }

      // A day's labels run to dozens of pages, so only those in view hold any pixels.
      function sheetFor(page, label) {
        const viewport = page.getViewport({ scale: SCALE });
        const canvas = document.createElement('canvas');
        canvas.width = 0;
        canvas.style.aspectRatio = viewport.width / viewport.height;
        canvas.onclick = toggleZoom;
        canvas.setAttribute('role', 'img');
        canvas.setAttribute('aria-label', label);

        let painting = Promise.resolve();
        async function repaint(inView) {
          if (inView === Boolean(canvas.width)) return;
          canvas.width = inView ? viewport.width : 0;
          canvas.height = inView ? viewport.height : 0;
          if (inView) await page.render({ canvas, viewport }).promise;
        }
        return { canvas, paint: (inView) => (painting = painting.then(() => repaint(inView))) };
      }

      async function showPdf(base64) {
        const options = { data: atob(base64), isEvalSupported: false, disableFontFace: true };
        // One file can't hold a separate worker, which pdf.js would otherwise warn of.
        const verbosity = pdfjsLib.VerbosityLevel.ERRORS;
        const pdf = await pdfjsLib.getDocument({ ...options, verbosity }).promise;
        const sheets = [];
        for (let number = 1; number <= pdf.numPages; number += 1) {
          sheets.push(sheetFor(await pdf.getPage(number), `Page ${number} of ${pdf.numPages}`));
        }
        await sheets[0].paint(true);
        document.body.replaceChildren(...sheets.map(({ canvas }) => canvas));
        for (const { canvas, paint } of sheets) {
          new IntersectionObserver((seen) => paint(seen.at(-1).isIntersecting)).observe(canvas);
        }
      }
    </script>
  </body>
</html>
