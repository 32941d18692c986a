<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Site Inspection Photo preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 40px;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        margin: 0;
        background: #dde1e8;
        color: #101828;
        font:
          15px system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 94vh);
        border: 0;
        border-radius: 24px;
        box-shadow: 0 12px 40px #10182833;
      }
      form,
      label {
        display: grid;
        gap: 6px;
      }
      form {
        gap: 20px;
        width: 240px;
      }
      select {
        padding: 8px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="The app" allow="clipboard-write"></iframe>
    <form onchange="frames[0].setPreviewDevice({ [event.target.name]: event.target.files?.[0] ?? event.target.value })">
      <label
        >Connection
        <select name="connection">
          <option>wifi</option>
          <option>cellular</option>
          <option>none</option>
        </select></label
      >
      <label
        >Camera permission
        <select name="cameraPermission">
          <option>granted</option>
          <option>undetermined</option>
          <option>denied</option>
        </select></label
      >
      <label
        >Location permission
        <select name="locationPermission">
          <option>granted</option>
          <option>undetermined</option>
          <option>denied</option>
        </select></label
      >
      <label>Position <input name="position" placeholder="lat, lng, accuracy in m" /></label>
      <label>Camera image <input name="cameraImage" type="file" accept="image/jpeg" /></label>
    </form>
    <script>
      document.forms[0].addEventListener('submit', (event) => event.preventDefault());
    </script>
  </body>
</html>
