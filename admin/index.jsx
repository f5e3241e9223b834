import './configureZod.js';
import '@fontsource-variable/inter';
import '@fontsource/advent-pro/latin-600.css';
import './theme.css';
import { createRoot } from 'react-dom/client';
import { App } from './App.jsx';

createRoot(document.getElementById('root')).render(<App />);
