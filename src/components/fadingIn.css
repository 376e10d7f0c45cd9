@keyframes fading-in {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .fading-in {
    animation: fading-in 200ms;
  }
}
