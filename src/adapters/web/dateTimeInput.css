.date-time-input {
  flex: 1;
  align-self: stretch;
  width: 100%;
  min-width: 0;
  padding: 0;
  border: 0;
  appearance: none;
  background: none;
  font-variant-numeric: tabular-nums;
}

.date-time-input:enabled {
  cursor: pointer;
}

.date-time-input::-webkit-calendar-picker-indicator {
  display: none;
}

.date-time-input::-webkit-date-and-time-value {
  text-align: left;
}
