import type { more as english } from '../en/more';

export const more: typeof english = {
  section: {
    tools: 'Herramientas',
    pool: 'Esta piscina',
    spa: 'Este spa',
    app: 'Aplicación',
  },
  link: {
    Calculator: 'Calculadora',
    VolumeCalculator: 'Calculadora de volumen',
    Cleanup: 'Eliminar algas',
    Guide: 'Guía de dosificación',
    Report: 'Informe de servicio',
    Usage: 'Consumo de productos',
    PoolEditor: 'Datos y notas',
    Targets: 'Objetivos',
    Chemicals: 'Productos',
    MaintenanceItems: 'Tareas de mantenimiento',
    SaltCell: 'Clorador salino',
    Reminders: 'Recordatorios',
    Settings: 'Ajustes',
    Backup: 'Copia de seguridad',
    Export: 'Exportar',
    Import: 'Importar un registro',
    About: 'Acerca de',
  },
  switchPool: '{{name}}, cambiar de piscina',
};
