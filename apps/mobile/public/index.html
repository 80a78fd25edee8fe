<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html,
      body {
        background-color: #f7f5ef;
      }
      html[data-theme="dark"],
      html[data-theme="dark"] body {
        background-color: #111614;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // Runs before the bundle loads, so that a start in dark paints no light frame.
      const { dataset } = document.documentElement;
      dataset.theme = matchMedia("(prefers-color-scheme: dark)").matches ? "dark" : "light";
      try {
        const match = /"theme":"(light|dark)"/.exec(localStorage.getItem("yolluk/settings"));
        if (match) dataset.theme = match[1];
      } catch {
        // The app reports the failed read when it starts.
      }
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
