:root {
  color-scheme: light dark;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
body {
  display: flex;
  gap: 20px;
  box-sizing: border-box;
  height: 100dvh;
  margin: 0;
  padding: 16px;
  background: light-dark(#dfe7ee, #050d15);
}
iframe {
  flex: none;
  width: 390px;
  max-height: 844px;
  border: 8px solid #1b1f24;
  border-radius: 32px;
}
main {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 16px;
  max-width: 960px;
  overflow: auto;
}
main > div {
  overflow: auto;
}
section {
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 12px;
  background: light-dark(#fff, #12263a);
}
h1,
h2 {
  margin: 0 0 8px;
  font-size: 17px;
}
h3 {
  margin: 0 0 4px;
  font-size: 13px;
  opacity: 0.75;
}
ol {
  margin: 0;
  padding-left: 20px;
}
p {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 8px 0;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 32px;
}
button,
select {
  padding: 4px 8px;
  font: inherit;
}
article {
  margin-top: 8px;
  padding: 10px 12px;
  border-radius: 12px;
  background: light-dark(#eef3f7, #08141f);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.lamp {
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: #5a6672;
}
.flashing {
  animation: flash 0.6s steps(1) infinite;
}
@keyframes flash {
  from {
    background: #ff7a00;
    box-shadow: 0 0 18px 8px #ff7a00;
  }
  50% {
    background: #5a6672;
    box-shadow: none;
  }
}
@media (width < 760px) {
  body {
    display: block;
    height: auto;
    padding: 0;
  }
  iframe {
    display: block;
    width: 100%;
    height: 100dvh;
    max-height: none;
    border: 0;
    border-radius: 0;
  }
  main {
    padding: 16px;
  }
}
