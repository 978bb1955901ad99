import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import gl from './gl.json';
import it from './it.json';
import pt from './pt.json';

export default { gl, es, en, de, fr, it, pt };
