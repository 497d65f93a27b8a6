@import './fonts.css';

body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: center;
  gap: 0 40px;
  min-height: 100vh;
  margin: 0;
  background: #d0d9dc;
  color: #12262f;
  font:
    15px 'Barlow-Medium',
    sans-serif;
}

iframe {
  width: 390px;
  height: clamp(640px, 100vh - 48px, 844px);
  border: 10px solid #12262f;
  border-radius: 36px;
  background: #047683;
}

aside {
  width: 330px;
  padding: 16px 0;
}

h1,
h2 {
  margin: 16px 0 6px;
  font: 19px 'BarlowSemiCondensed-Bold';
}

h1 {
  font-size: 28px;
}

p {
  margin: 0 0 12px;
}

.controls {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

button,
select {
  min-height: 40px;
  border: 0;
  border-radius: 10px;
  background: #fff;
  color: #0a3d66;
  font: 15px 'Barlow-SemiBold';
  text-align: center;
  cursor: pointer;
}

button.primary {
  background: #0a3d66;
  color: #fff;
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

ol {
  height: 220px;
  margin: 0;
  padding: 8px 12px;
  overflow-y: auto;
  border-radius: 10px;
  background: #fff;
  line-height: 1.6;
  list-style: none;
}

@media (max-width: 480px) {
  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
