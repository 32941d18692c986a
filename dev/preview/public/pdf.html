<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>PDF</title>
    <style>
      body {
        display: grid;
        gap: 16px;
        margin: 16px;
        background: #8592a333;
      }
      canvas {
        width: 100%;
        box-shadow: 0 1px 4px #0c111833;
      }
    </style>
    <script type="module">
      const query = new URLSearchParams(location.search);
      const { getDocument } = await import(query.get('library'));
      const data = await (await fetch(query.get('uri'))).arrayBuffer();
      const pdf = await getDocument({ data }).promise;
      for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
        const page = await pdf.getPage(pageNumber);
        const viewport = page.getViewport({ scale: 1.3 });
        const canvas = Object.assign(document.createElement('canvas'), {
          width: viewport.width,
          height: viewport.height,
        });
        await page.render({ canvas, viewport }).promise;
        document.body.append(canvas);
      }
    </script>
  </head>
  <body></body>
</html>
