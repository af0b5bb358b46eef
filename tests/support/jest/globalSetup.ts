export default function setUpTestRun(): void {}
