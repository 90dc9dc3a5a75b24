/** Runs the virtual environment's Python with the given arguments, on any operating system. */
import { getPythonPath, runCommand } from './project';

runCommand(getPythonPath(), process.argv.slice(2));
