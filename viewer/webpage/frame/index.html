<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="Content-Security-Policy" content="{{contentSecurityPolicy}}" />
    <meta name="referrer" content="no-referrer" />
    <title>Webpage</title>
    <style>
      html {
        overflow: hidden;
      }

      iframe {
        position: fixed;
        top: 0;
        left: 0;
        border: 0;
        background: white;

        /* As in a browser's own zoom, the page reflows in a smaller viewport that is then scaled. */
        width: calc(100% / var(--zoom, 1));
        height: calc(100% / var(--zoom, 1));
        scale: var(--zoom, 1);
        transform-origin: 0 0;
      }
    </style>
  </head>
  <body>
    {{content}}
  </body>
</html>
