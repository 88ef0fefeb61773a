import './dev/browser';
