@import './base.css';
@import './stage.css';
@import './controls.css';
@import './hotspots.css';
@import './details.css';
@import './layout.css';
