@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

dialog {
  padding: 20px;
  border: 0;
  border-radius: 16px;
}

dialog :is(input, button) {
  padding: 12px 10px;
  border: 1px solid #7f929a;
  border-radius: 12px;
  background: none;
  font: 17px 'Barlow-SemiBold';
}
